import type { CaseStatus, KycDecision, KycImageKind } from '@sft/contract';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { api, paged, queryClient } from './client';

export const useKycCases = (status: CaseStatus) =>
  useInfiniteQuery({
    queryKey: ['kyc-cases', status],
    queryFn: ({ pageParam }) => api.listKycCases({ query: { status, cursor: pageParam } }),
    ...paged,
  });

// Each viewing is recorded, so a case is read only when it is opened, and not kept afterwards.
const whileOpen = { staleTime: Infinity, gcTime: 0 };

export const useKycCase = (id: string) =>
  useQuery({
    queryKey: ['kyc-case', id],
    queryFn: () => api.getKycCase({ params: { id } }),
    ...whileOpen,
  });

export const useKycImage = (id: string, kind: KycImageKind) =>
  useQuery({
    queryKey: ['kyc-image', id, kind],
    queryFn: () => api.getKycCaseImage({ params: { id, kind } }),
    select: ({ mediaType, base64 }) => `data:${mediaType};base64,${base64}`,
    ...whileOpen,
  });

export const useDecideCase = (id: string) =>
  useMutation({
    mutationFn: (body: KycDecision) => api.decideKycCase({ params: { id }, body }),
    onSuccess: (decided) => queryClient.setQueryData(['kyc-case', id], decided),
    // A colleague may have decided it first.
    onError: () => void queryClient.invalidateQueries({ queryKey: ['kyc-case', id] }),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ['kyc-cases'] }),
  });

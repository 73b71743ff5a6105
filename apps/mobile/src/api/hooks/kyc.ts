import type { BankAccount, KycDraft, KycImageKind, KycState } from '@sft/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { queryClient, refreshSubjects } from '../cache';
import { api } from '../client';

const kycKey = ['kyc'];
// Outside the `kyc` subject, which every account event refetches.
const imageKey = (kind: KycImageKind) => ['kyc-image', kind];

/** The stream says when a reviewer or the bank has decided. */
export const useKyc = () =>
  useQuery({ queryKey: kycKey, queryFn: ({ signal }) => api.getKyc({ signal }) });

const refreshAccount = () => refreshSubjects('kyc', 'me');

/** Whoever reopens the form sees the latest draft, whether or not it has reached the server. */
export function keepDraft(draft: KycDraft): void {
  queryClient.setQueryData<KycState>(kycKey, (state) => state && { ...state, draft });
}

export const useSaveDraft = () =>
  useMutation({
    mutationFn: (body: KycDraft) => api.saveKycDraft({ body }),
    // In order, so that a slow save cannot overwrite a later one.
    scope: { id: 'kyc-draft' },
  });

export const useSubmitKyc = () =>
  useMutation({
    async mutationFn(body: KycDraft) {
      await api.saveKycDraft({ body });
      return api.submitKyc();
    },
    scope: { id: 'kyc-draft' },
    // Also after a failure: a submission that timed out may have arrived.
    onSettled: refreshAccount,
  });

export const useKycImageUri = (kind: KycImageKind, uploaded: boolean) =>
  useQuery({
    queryKey: imageKey(kind),
    async queryFn({ signal }) {
      const { mediaType, base64 } = await api.getKycImage({ params: { kind }, signal });
      return `data:${mediaType};base64,${base64}`;
    },
    enabled: uploaded,
    staleTime: Infinity,
  }).data;

export const useUploadKycImage = (kind: KycImageKind) =>
  useMutation({
    mutationFn: ({ base64 }: { base64: string; uri: string }) =>
      api.uploadKycImage({ params: { kind }, body: { base64 } }),
    onSuccess({ uploadedImages }, { uri }) {
      queryClient.setQueryData(imageKey(kind), uri);
      queryClient.setQueryData<KycState>(kycKey, (state) => state && { ...state, uploadedImages });
    },
  });

export const useRetryMandate = () =>
  useMutation({ mutationFn: () => api.retryMandate(), onSettled: refreshAccount });

export const requestBankChange = (account: BankAccount, pin: string) =>
  api.requestBankChange({ body: { account, pin } }).then(refreshAccount);

export const requestPhoneChange = (body: { phone: string; code: string; pin: string }) =>
  api.requestPhoneChange({ body }).then(refreshAccount);

import type { Confirmation, RouteInput, routes } from '@sft/contract';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { pagedQuery, refreshMoney } from '../cache';
import { api } from '../client';

export type StartPlanBody = RouteInput<typeof routes.startPlan>['body'];

export const usePlanModels = () =>
  useQuery({ queryKey: ['plan-models'], queryFn: ({ signal }) => api.listPlanModels({ signal }) });

/** The model or published theme that a plan would follow. Null for a model that is gone. */
export const usePlanOffer = ({ modelId, themeId }: { modelId?: string; themeId?: string }) =>
  useQuery({
    queryKey: ['content', 'plan-offer', themeId ?? modelId],
    async queryFn({ signal }) {
      if (themeId) return api.getThemeOffer({ params: { id: themeId }, signal });
      const { items } = await api.listPlanModels({ signal });
      return items.find(({ id }) => id === modelId) ?? null;
    },
  });

export const usePlans = (state: 'live' | 'closed') =>
  useInfiniteQuery({
    ...pagedQuery,
    queryKey: ['plans', 'list', state],
    queryFn: ({ pageParam, signal }) =>
      api.listPlans({ query: { state, cursor: pageParam }, signal }),
  });

export const usePlan = (id: string) =>
  useQuery({
    queryKey: ['plans', 'detail', id],
    queryFn: ({ signal }) => api.getPlan({ params: { id }, signal }),
  });

export const useSetPlanPaused = (id: string) =>
  useMutation({
    mutationFn: (paused: boolean) => (paused ? api.pausePlan : api.resumePlan)({ params: { id } }),
    onSettled: refreshMoney,
  });

export const startPlan = (body: StartPlanBody, key: string) => api.startPlan({ body, key });

export const closePlan = (id: string, confirmation: Confirmation) =>
  api.closePlan({ params: { id }, body: { confirmation } });

import type { InsightKind, InsightStatus, StaffInsight } from '@sft/contract';
import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { goTo } from '../layout/place';
import { keepEdit, useUnsaved, type Edit } from '../stores/unsaved';
import { api, paged, queryClient } from './client';

/** Stands for the id of a piece that has never been saved. */
export const NEW_PIECE = 'new';

export type EditorAction = 'save' | 'publish' | 'withdraw';

export const useInsights = (status: InsightStatus | undefined) =>
  useInfiniteQuery({
    queryKey: ['insights', status],
    queryFn: ({ pageParam }) => api.listStaffInsights({ query: { status, cursor: pageParam } }),
    ...paged,
  });

export const useInsight = (id: string) =>
  useQuery({
    queryKey: ['insight', id],
    queryFn: () => (id === NEW_PIECE ? null : api.getStaffInsight({ params: { id } })),
  });

export const usePreview = (markdown: string) =>
  useQuery({
    queryKey: ['preview', markdown],
    queryFn: ({ signal }) => api.previewMarkdown({ body: { markdown }, signal }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 10_000,
  });

export const useLinkableInstruments = (q: string, kind: InsightKind) =>
  useQuery({
    queryKey: ['instruments', kind, q],
    queryFn: ({ signal }) =>
      api.listInstrumentsForStaff({
        query: { q: q.slice(0, 100), limit: 8, class: kind === 'theme' ? 'fund' : undefined },
        signal,
      }),
    enabled: q !== '',
  });

function show(piece: StaffInsight): StaffInsight {
  queryClient.setQueryData(['insight', piece.id], piece);
  return piece;
}

async function save(id: string, edit: Edit): Promise<StaffInsight> {
  const { instruments, version, ...texts } = edit;
  const body = { ...texts, instrumentIds: instruments.map((instrument) => instrument.id) };
  const saved = await (id === NEW_PIECE
    ? api.createInsight({ body })
    : api.updateInsight({ params: { id }, body: { ...body, version } }));
  keepEdit(id, undefined);
  return show(saved);
}

export function useEditorAction() {
  // A new piece gets its id half way through publishing, and a refusal must follow it there.
  const [subjectId, setSubjectId] = useState<string>();
  const mutation = useMutation({
    async mutationFn({ action, id, edit }: { action: EditorAction; id: string; edit: Edit }) {
      setSubjectId(id);
      const unsaved = id === NEW_PIECE || useUnsaved.getState().edits[id] !== undefined;
      const mustSave = unsaved && action !== 'withdraw';
      const current = mustSave ? await save(id, edit) : { id, version: edit.version };
      setSubjectId(current.id);
      if (id === NEW_PIECE) goTo('content', current.id);
      if (action === 'save') return;
      const request = { params: { id: current.id }, body: { version: current.version } };
      const send = action === 'publish' ? api.publishInsight : api.withdrawInsight;
      const { version } = show(await send(request));
      if (unsaved && !mustSave) keepEdit(id, { ...edit, version });
    },
    onError: () => void queryClient.invalidateQueries({ queryKey: ['insight'] }),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ['insights'] }),
  });
  return { ...mutation, subjectId };
}

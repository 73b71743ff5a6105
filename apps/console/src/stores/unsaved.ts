import type { StaffInsight } from '@sft/contract';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** `version` is the one that the writer started from, so a colleague's change is never overwritten. */
export type Edit = Pick<StaffInsight, 'kind' | 'title' | 'body' | 'instruments' | 'version'>;

type Edits = Partial<Record<string, Edit>>;

/** Typing that is not saved yet, by piece. It outlives navigation, a reload and an expired session. */
export const useUnsaved = create<{ edits: Edits }>()(
  persist(() => ({ edits: {} }), {
    name: 'console-unsaved',
    storage: createJSONStorage(() => sessionStorage),
  }),
);

export function keepEdit(id: string, edit: Edit | undefined) {
  useUnsaved.setState(({ edits }) => ({ edits: { ...edits, [id]: edit } }));
}

export const hasUnsaved = () => Object.values(useUnsaved.getState().edits).some(Boolean);

window.addEventListener('beforeunload', (event) => {
  if (hasUnsaved()) event.preventDefault();
});

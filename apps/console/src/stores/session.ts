import type { StaffMember } from '@sft/contract';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface SessionState {
  session: { token: string; member: StaffMember } | null;
  /** The server ended the last session; the person did not sign out. */
  expired: boolean;
}

/** It lasts only as long as the browser tab. */
export const useSession = create<SessionState>()(
  persist((): SessionState => ({ session: null, expired: false }), {
    name: 'console-session',
    storage: createJSONStorage(() => sessionStorage),
  }),
);

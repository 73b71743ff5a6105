import type { User } from '@sft/contract';
import { useQuery } from '@tanstack/react-query';
import { rootCheck } from '@/device/root-check';
import { useIsOnline } from '@/stores/connection';
import { useMe } from './me';

export type MoneyBlock =
  | 'offline'
  | 'suspended'
  | 'kyc_draft'
  | 'kyc_pending'
  | 'kyc_rejected'
  | 'bank_requested'
  | 'bank_failed'
  | 'rooted';

export function accountBlock({ suspended, kycStatus, bankLink }: User): MoneyBlock | null {
  if (suspended) return 'suspended';
  if (kycStatus !== 'approved') return `kyc_${kycStatus}`;
  const atsStatus = bankLink?.atsStatus ?? 'requested';
  return atsStatus === 'active' ? null : `bank_${atsStatus}`;
}

/** Asked once: Android starts several processes to answer, and the app stands still meanwhile. */
const useIsRooted = (): boolean =>
  useQuery({
    queryKey: ['rooted'],
    queryFn: rootCheck.isRooted,
    initialData: rootCheck.isRooted,
    staleTime: 'static',
    gcTime: Infinity,
  }).data;

/** Why the user cannot move money now, or null. It mirrors the server, which has the last word. */
export function useMoneyGate(action: 'trade' | 'transfer'): MoneyBlock | null {
  const online = useIsOnline();
  const user = useMe().data;
  const rooted = useIsRooted();
  if (!online) return 'offline';
  const block = user ? accountBlock(user) : null;
  return block ?? (action === 'trade' && rooted ? 'rooted' : null);
}

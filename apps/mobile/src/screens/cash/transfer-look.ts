import type { Transfer } from '@sft/contract';
import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { ArrowsLeftRightIcon } from 'phosphor-react-native/src/icons/ArrowsLeftRight';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import type { IconGlyph } from '@/components/ui';

export const DIRECTION_ICONS: Record<Transfer['direction'], IconGlyph> = {
  deposit: ArrowDownIcon,
  withdraw: ArrowUpIcon,
  convert: ArrowsLeftRightIcon,
};

export const STATUS_TONES = {
  requested: 'caution',
  processing: 'caution',
  done: 'gain',
  failed: 'loss',
} as const;

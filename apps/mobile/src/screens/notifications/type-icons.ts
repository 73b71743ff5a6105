import type { NotificationType } from '@sft/contract';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { ChartDonutIcon } from 'phosphor-react-native/src/icons/ChartDonut';
import { NewspaperIcon } from 'phosphor-react-native/src/icons/Newspaper';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import type { IconGlyph } from '@/components/ui';

export const typeIcons: Record<NotificationType, IconGlyph> = {
  alert: BellRingingIcon,
  fill: ReceiptIcon,
  insight: NewspaperIcon,
  rebalance: ChartDonutIcon,
};

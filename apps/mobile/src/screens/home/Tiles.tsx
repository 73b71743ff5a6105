import type { Portfolio } from '@sft/contract';
import { dec } from '@sft/domain';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { TrendDownIcon } from 'phosphor-react-native/src/icons/TrendDown';
import { TrendUpIcon } from 'phosphor-react-native/src/icons/TrendUp';
import { WalletIcon } from 'phosphor-react-native/src/icons/Wallet';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { View } from 'react-native';
import { Change, useMoneyText } from '@/components/finance';
import {
  Figure,
  Icon,
  statusTones,
  Tap,
  Text,
  type IconGlyph,
  type StatusTone,
} from '@/components/ui';
import { useT } from '@/i18n';
import { useAppNavigation } from '@/navigation/hooks';
import { useMovement } from './live-value';

const TILE = 'flex-1 justify-between gap-4 rounded-sheet p-4';

function GainTile({ portfolio }: { portfolio: Portfolio }) {
  const t = useT();
  const money = useMoneyText();
  const { thb, stale } = useMovement(portfolio.holdings, portfolio.asOf);
  const gain = thb.plus(portfolio.gainThb);
  const isLoss = gain.lt('0');
  return (
    <View accessible className={`${TILE} bg-well`}>
      <Icon icon={isLoss ? TrendDownIcon : TrendUpIcon} weight="bold" />
      <View>
        <Change
          fit
          size="tile"
          value={gain}
          amount={money(gain, 'THB', { signed: true })}
          stale={stale}
        />
        <Text variant="note" tone="ink-quiet">
          {t(isLoss ? 'home.loss' : 'home.gain')}
        </Text>
      </View>
    </View>
  );
}

interface StripProps {
  icon: IconGlyph;
  tone: StatusTone;
  label: string;
  amount: string;
  testID: string;
  onPress: () => void;
}

function Strip({ icon, tone, label, amount, testID, onPress }: StripProps) {
  const { fill, ink } = statusTones[tone];
  return (
    <Tap
      className={`flex-row items-center gap-2 rounded-panel px-4 py-3 ${fill}`}
      onPress={onPress}
    >
      <Icon icon={icon} tone={ink} size={18} weight="fill" />
      <Text variant="label" className="flex-1">
        {label}
      </Text>
      <Figure testID={testID}>{amount}</Figure>
      <Icon icon={CaretRightIcon} tone="ink-quiet" size={14} />
    </Tap>
  );
}

function CashTile({ icon, label, amount, testID, onPress }: Omit<StripProps, 'tone'>) {
  return (
    <Tap className={`${TILE} bg-brand-ink`} onPress={onPress}>
      <Icon icon={icon} tone="on-action" weight="fill" />
      <View>
        <Figure fit size="tile" tone="on-action" testID={testID}>
          {amount}
        </Figure>
        <Text variant="note" tone="on-action">
          {label}
        </Text>
      </View>
    </Tap>
  );
}

export function Tiles({ portfolio }: { portfolio: Portfolio }) {
  const t = useT();
  const money = useMoneyText();
  const navigation = useAppNavigation();
  const available = portfolio.cash.find(({ currency }) => currency === 'THB')?.available ?? '0';
  const holds = portfolio.cash.filter(({ onHold }) => dec(onHold).gt('0'));
  const cash = {
    icon: WalletIcon,
    label: t('home.available'),
    amount: money(available, 'THB'),
    testID: 'home-available',
    onPress: () => navigation.navigate('Cash'),
  };
  return (
    <View className="gap-item">
      {portfolio.holdings.length > 0 ? (
        <View className="flex-row gap-item">
          <CashTile {...cash} />
          <GainTile portfolio={portfolio} />
        </View>
      ) : (
        // A strip leaves the empty state's buttons in view.
        <Strip tone="neutral" {...cash} />
      )}
      {holds.map(({ currency, onHold }) => (
        <Strip
          key={currency}
          icon={ClockIcon}
          tone="caution"
          label={t('home.onHold')}
          amount={money(onHold, currency)}
          testID={`home-on-hold-${currency}`}
          onPress={() => navigation.navigate('HeldOrders', { currency })}
        />
      ))}
    </View>
  );
}

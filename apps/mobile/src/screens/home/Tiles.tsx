import type { Portfolio } from '@sft/contract';
import { dec } from '@sft/domain';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { TrendDownIcon } from 'phosphor-react-native/src/icons/TrendDown';
import { TrendUpIcon } from 'phosphor-react-native/src/icons/TrendUp';
import { WalletIcon } from 'phosphor-react-native/src/icons/Wallet';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { View } from 'react-native';
import { Change, useMoneyText } from '@/components/finance';
import { Figure, Icon, Tap, Text } from '@/components/ui';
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

export function Tiles({ portfolio }: { portfolio: Portfolio }) {
  const t = useT();
  const money = useMoneyText();
  const navigation = useAppNavigation();
  const available = portfolio.cash.find(({ currency }) => currency === 'THB')?.available ?? '0';
  const holds = portfolio.cash.filter(({ onHold }) => dec(onHold).gt('0'));
  return (
    <View className="gap-item">
      <View className="flex-row gap-item">
        <Tap className={`${TILE} bg-brand-ink`} onPress={() => navigation.navigate('Cash')}>
          <Icon icon={WalletIcon} tone="on-action" weight="fill" />
          <View>
            <Figure fit size="tile" tone="on-action" testID="home-available">
              {money(available, 'THB')}
            </Figure>
            <Text variant="note" tone="on-action">
              {t('home.available')}
            </Text>
          </View>
        </Tap>
        <GainTile portfolio={portfolio} />
      </View>
      {holds.map(({ currency, onHold }) => (
        <Tap
          key={currency}
          className="flex-row items-center gap-2 rounded-panel bg-caution-wash px-4 py-3"
          onPress={() => navigation.navigate('HeldOrders', { currency })}
        >
          <Icon icon={ClockIcon} tone="caution" size={18} weight="fill" />
          <Text variant="label" className="flex-1">
            {t('home.onHold')}
          </Text>
          <Figure testID={`home-on-hold-${currency}`}>{money(onHold, currency)}</Figure>
          <Icon icon={CaretRightIcon} tone="ink-quiet" size={14} />
        </Tap>
      ))}
    </View>
  );
}

import type { CashAccount, Holding, Portfolio } from '@sft/contract';
import { dec } from '@sft/domain';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { List } from '@/components/ui';
import { CashRow, GroupHeading, HoldingRow, PlanCashRow } from './HoldingRows';
import type { Slice } from './slices';

type Line = { key: string } & (
  | { kind: 'heading'; slice: Slice; valueThb: string; holdings: Holding[] }
  | { kind: 'holding'; holding: Holding }
  | { kind: 'cash'; account: CashAccount }
  | { kind: 'plan-cash' }
);

function cashLines({ cash, planCashThb }: Portfolio): Line[] {
  const lines = cash
    .filter(({ valueThb }) => !dec(valueThb).eq('0'))
    .map((account): Line => ({ kind: 'cash', key: account.currency, account }));
  return dec(planCashThb).eq('0') ? lines : [...lines, { kind: 'plan-cash', key: 'plan-cash' }];
}

/** Cash comes last, so that the headings add up to the total. */
function linesOf(portfolio: Portfolio): Line[] {
  if (portfolio.holdings.length === 0) return [];
  return portfolio.allocation.flatMap(({ slice, valueThb }): Line[] => {
    const holdings = portfolio.holdings.filter(({ assetClass }) => assetClass === slice);
    return [
      { kind: 'heading', key: slice, slice, valueThb, holdings },
      ...holdings.map((holding): Line => ({ kind: 'holding', key: holding.instrumentId, holding })),
      ...(slice === 'cash' ? cashLines(portfolio) : []),
    ];
  });
}

interface HoldingsProps {
  portfolio: Portfolio;
  /** Scrolls above the holdings. */
  children: ReactNode;
  empty?: ReactNode;
  inTabs?: boolean;
  onRefresh?: () => unknown;
  onOpenHolding?: (instrumentId: string) => void;
  onOpenCash?: () => void;
}

export function Holdings({
  portfolio,
  children,
  onOpenHolding,
  onOpenCash,
  ...list
}: HoldingsProps) {
  const lines = useMemo(() => linesOf(portfolio), [portfolio]);
  const valuedAt = portfolio.asOf;

  function renderLine(line: Line) {
    switch (line.kind) {
      case 'heading':
        return (
          <GroupHeading
            slice={line.slice}
            valueThb={line.valueThb}
            holdings={line.holdings}
            valuedAt={valuedAt}
          />
        );
      case 'holding':
        return (
          <HoldingRow
            holding={line.holding}
            valuedAt={valuedAt}
            onPress={onOpenHolding && (() => onOpenHolding(line.holding.instrumentId))}
          />
        );
      case 'cash':
        return <CashRow account={line.account} onPress={onOpenCash} />;
      case 'plan-cash':
        return <PlanCashRow valueThb={portfolio.planCashThb} />;
    }
  }

  return (
    <List
      items={lines}
      keyOf={(line) => line.key}
      renderItem={renderLine}
      header={<View className="gap-5 pt-2">{children}</View>}
      {...list}
    />
  );
}

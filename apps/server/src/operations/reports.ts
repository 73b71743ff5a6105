import { addDays, instantAt, type Day } from '@sft/domain';
import type { Foundation } from '../foundation';
import type { Actor, Staff } from '../staff';

const ROWS_PER_FETCH = 5_000;

const bangkokTime = (column: string) =>
  `to_char(${column} at time zone 'Asia/Bangkok', 'YYYY-MM-DD HH24:MI:SS')`;
const OF_USER = `($3::uuid is null or user_id = $3)`;
const paid = (column: string) => `round(${column}, 2)`;

// Each takes the first instant, the instant after the last, and a user or null.
const REPORTS = {
  fills: {
    texts: {
      time: bangkokTime('filled_at'),
      customer_id: 'user_id',
      customer: 'users.name',
      book: 'book',
      order_id: 'order_id',
      fill_id: 'fill_id',
      class: 'fills.asset_class',
      symbol: 'symbol',
      name_th: 'name_th',
      side: 'side',
      price_currency: 'fills.currency',
      cash_currency: `case fills.currency when 'THB' then 'THB' else 'USD' end`,
      settles_on: 'settles_on',
    },
    figures: {
      quantity: 'quantity',
      price: 'price',
      accrued_interest: paid('accrued_interest'),
      fee: paid('fee'),
      cash: paid(`case side when 'buy' then -cash else cash end`),
      realised_gain: paid('realised_gain'),
    },
    from: `fills join users on users.id = user_id join instruments on instruments.id = instrument_id
      where filled_at >= $1 and filled_at < $2 and ${OF_USER} order by filled_at, sequence`,
  },
  transfers: {
    texts: {
      time: bangkokTime('transfers.created_at'),
      finished: bangkokTime('finished_at'),
      customer_id: 'user_id',
      customer: 'users.name',
      transfer_id: 'transfers.id',
      direction: 'direction',
      status: 'status',
      currency: 'currency',
    },
    figures: { amount: paid('amount'), proceeds: paid('proceeds'), rate_thb: 'rate_thb' },
    from: `transfers join users on users.id = user_id
      where (transfers.created_at >= $1 and transfers.created_at < $2 or finished_at >= $1 and finished_at < $2)
        and ${OF_USER}
      order by transfers.id`,
  },
  // From the entries, so that an earlier day can be asked for. Only the period's end counts.
  balances: {
    texts: {
      customer_id: 'user_id',
      customer: 'users.name',
      book: 'book',
      class: `coalesce(asset_class, 'cash')`,
      asset: 'coalesce(symbol, asset)',
      name_th: 'name_th',
    },
    figures: { available: 'available', held: 'held', owed: 'owed' },
    from: `(
        select user_id, book, asset,
          trim_scale(sum(case pocket when 'available' then amount else 0 end)) as available,
          trim_scale(sum(case pocket when 'held' then amount else 0 end)) as held,
          trim_scale(sum(case pocket when 'owed' then -amount else 0 end)) as owed
        from entries where $1::timestamptz is not null and at < $2 and ${OF_USER} group by 1, 2, 3
      ) as totals join users on users.id = user_id left join instruments on instruments.id::text = asset
      where available + held + owed > 0 order by user_id, book, asset`,
  },
};

export type ReportName = keyof typeof REPORTS;
export const REPORT_NAMES = Object.keys(REPORTS) as ReportName[];

export const reportColumns = (name: ReportName) => ({
  texts: Object.keys(REPORTS[name].texts),
  figures: Object.keys(REPORTS[name].figures),
});

export interface ReportScope {
  /** Bangkok days, both included. */
  from?: Day;
  to?: Day;
  userId?: string;
}

export type ReportRow = Record<string, string | null>;

export function createReports({ database, staff }: Foundation & { staff: Staff }) {
  /** Hands the rows over in batches, all as of one moment. */
  return (
    name: ReportName,
    scope: ReportScope,
    by: Actor,
    take: (rows: ReportRow[]) => Promise<void>,
  ) =>
    database.transaction(async (tx) => {
      const { texts, figures, from } = REPORTS[name];
      const columns = Object.entries({ ...texts, ...figures }).map(
        ([as, value]) => `(${value})::text as "${as}"`,
      );
      const start = scope.from ? instantAt(scope.from) : '-infinity';
      const end = scope.to ? instantAt(addDays(scope.to, 1)) : 'infinity';
      await tx.query(`declare ${name}_report cursor for select ${columns.join()} from ${from}`, [
        start,
        end,
        scope.userId ?? null,
      ]);
      let rows;
      do {
        rows = await tx.query<ReportRow>(`fetch ${ROWS_PER_FETCH} from ${name}_report`);
        await take(rows);
      } while (rows.length === ROWS_PER_FETCH);
      await staff.record(tx, { ...by, action: `export.${name}`, detail: { ...scope } });
    });
}

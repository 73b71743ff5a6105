// Each check is one statement, so it sees one moment of a running system. They are written in SQL,
// sharing no code with the ledger or the domain, so that a fault there cannot vouch for itself.
// Every row has `user_id`, `subject` and `detail`.

const ENTRIES_UNBALANCED = `
  select user_id, asset as subject, format('entries sum to %s', sum(amount)) as detail
  from entries group by user_id, asset having sum(amount) <> 0`;

const POCKET_SUMS = `
  select user_id, book, asset,
    coalesce(sum(amount) filter (where pocket = 'available'), 0) as available,
    coalesce(sum(amount) filter (where pocket = 'held'), 0) as held,
    coalesce(-sum(amount) filter (where pocket = 'owed'), 0) as owed
  from entries group by user_id, book, asset`;

/** Accounts whose `actual` and `expected` amounts, each summed over its rows, differ. */
const accountsThatDiffer = (rows: string, wording: string) => `
  select user_id, book || '/' || asset as subject, format('${wording}', sum(actual), sum(expected)) as detail
  from (${rows}) as figures (user_id, book, asset, actual, expected)
  group by user_id, book, asset having sum(actual) <> sum(expected)`;

const BALANCE_MISMATCH = `
  select user_id, book || '/' || asset as subject,
    format('available, held and owed are %s, but the entries give %s', stored_sums, summed_sums) as detail
  from balances as stored full join (${POCKET_SUMS}) as summed using (user_id, book, asset),
  lateral (
    select array[coalesce(stored.available, 0), coalesce(stored.held, 0), coalesce(stored.owed, 0)] as stored_sums,
      array[coalesce(summed.available, 0), coalesce(summed.held, 0), coalesce(summed.owed, 0)] as summed_sums
  ) as pockets
  where stored_sums <> summed_sums`;

const NEGATIVE_BALANCE = `
  select user_id, book || '/' || asset as subject, format('available is %s and held is %s', available, held) as detail
  from (${POCKET_SUMS}) as summed where least(available, held, owed) < 0`;

const PAY_CURRENCY = `case currency when 'THB' then 'THB' else 'USD' end`;
const IS_LIVE = `status in ('submitted', 'open', 'partially_filled')`;

const HOLD_MISMATCH = accountsThatDiffer(
  `select user_id, book, asset, held, 0 from balances where held <> 0
   union all
   select user_id, book, case side when 'buy' then ${PAY_CURRENCY} else instrument_id::text end, 0, held
   from orders where ${IS_LIVE}
   union all
   select user_id, 'main', currency, 0, amount from transfers
   where direction <> 'deposit' and status in ('requested', 'processing')`,
  '%s is on hold, but live orders and transfers hold %s',
);

const costOf = (quantity: string, value: string) => `(
  round((${value}) * pay_rate, 2) + round(round((${value}) * pay_rate, 2) * fee_rate, 2)
  + round((${quantity}) * accrued_per_unit * pay_rate, 2)
)`;

// A fill above the order's own price eats into the hold, which is then rightly short.
const ORDER_HOLD_WRONG = `
  select user_id, id::text as subject, format('it holds %s and needs %s', held, needed) as detail
  from orders,
  lateral (
    select greatest(greatest(quantity, (amend->>'quantity')::numeric) - filled_qty, 0) as unfilled,
      greatest(hold_price, (amend->>'limitPrice')::numeric) as worst_price
  ) as rest,
  lateral (
    select case side when 'sell' then unfilled else
      ${costOf('filled_qty + unfilled', 'case when amount is null then filled_value + unfilled * worst_price else greatest(amount, filled_value) end')}
      - ${costOf('filled_qty', 'filled_value')} end as needed
  ) as hold
  where ${IS_LIVE} and held <> needed and (
    held > needed or not exists (select from fills where order_id = orders.id and price > worst_price)
  )`;

const HOLDING_MISMATCH = accountsThatDiffer(
  `select user_id, book, asset, available + held - owed, 0 from balances where asset not in ('THB', 'USD')
   union all
   select user_id, book, instrument_id::text, 0, case side when 'buy' then quantity else -quantity end from fills
   union all
   select user_id, book, instrument_id, 0, units from adjustments where units <> 0`,
  'the holding is %s, but fills and adjustments give %s',
);

const FILLS_MISMATCH = `
  select user_id, id::text as subject,
    format('it counts %s for %s; its fills give %s for %s; its entries moved %s',
      filled_qty, due, coalesce(fill_quantity, 0), coalesce(fill_cash, 0), coalesce(moved, 0)) as detail
  from orders
  left join (
    select order_id as id, sum(quantity) as fill_quantity,
      sum(case side when 'buy' then -cash else cash end) as fill_cash
    from fills group by order_id
  ) as filled using (id)
  left join (
    select cause_id, sum(amount) as moved from entries
    where cause_kind in ('buy', 'sale') and asset in ('THB', 'USD') and pocket in ('available', 'held', 'owed')
    group by cause_id
  ) as posted on cause_id = id::text,
  lateral (
    select case side when 'buy' then -${costOf('filled_qty', 'filled_value')}
      else ${costOf('filled_qty', 'filled_value')} - 2 * round(round(filled_value * pay_rate, 2) * fee_rate, 2)
    end as due
  ) as cash
  where (filled_qty, due, due) <> (coalesce(fill_quantity, 0), coalesce(fill_cash, 0), coalesce(moved, 0))`;

const FINISHED_ORDER_HOLDS = `
  select user_id, id::text as subject,
    format('it is %s, yet holds %s, and %s by its entries', status, held, coalesce(posted_hold, 0)) as detail
  from orders left join (
    select cause_id, sum(amount) as posted_hold from entries
    where pocket = 'held' and cause_kind in ('order', 'buy', 'sale') group by cause_id
  ) as posted on cause_id = id::text
  where not (${IS_LIVE}) and (held <> 0 or posted_hold <> 0)`;

const CLOSED_PLAN_HOLDS = `
  select user_id, book || '/' || asset as subject, format('%s is left in a closed plan', available + held) as detail
  from balances
  where available + held > 0 and book in (select id::text from plans where status = 'closed')`;

const OWED = `
  select user_id, book || '/' || asset as subject, format('%s is owed', owed) as detail
  from balances where owed > 0`;

export const CHECKS = [
  { rule: 'entries_unbalanced', sql: ENTRIES_UNBALANCED },
  { rule: 'balance_mismatch', sql: BALANCE_MISMATCH },
  { rule: 'negative_balance', sql: NEGATIVE_BALANCE },
  { rule: 'hold_mismatch', sql: HOLD_MISMATCH },
  { rule: 'order_hold_wrong', sql: ORDER_HOLD_WRONG },
  { rule: 'holding_mismatch', sql: HOLDING_MISMATCH },
  { rule: 'fills_mismatch', sql: FILLS_MISMATCH },
  { rule: 'finished_order_holds', sql: FINISHED_ORDER_HOLDS },
  { rule: 'closed_plan_holds', sql: CLOSED_PLAN_HOLDS },
  { rule: 'owed', sql: OWED },
] as const;

// What the checker reads: our tables as they are, in whole satang and shares.

export interface BookedOrder {
  id: string;
  userId: string;
  side: 'buy' | 'sell';
  status: string;
  quantity: number;
  limit: number | null;
  filled: number;
  held: number;
  queued: boolean;
  /** Whether a cancel or an amend is still waiting. */
  waiting: boolean;
  notices: number;
  fills: { id: string; quantity: number; price: number }[];
}

export interface Pockets {
  userId: string;
  isCash: boolean;
  available: number;
  held: number;
  owed: number;
}

export interface Books {
  orders: BookedOrder[];
  balances: Pockets[];
  /** The same figures, summed from the entries. `all` includes the house's side. */
  entries: (Pockets & { all: number })[];
}

const UNIT = `case when asset = 'THB' then 100 else 1 end`;
const pocket = (name: string) =>
  `coalesce(sum(amount * ${UNIT}) filter (where pocket = '${name}'), 0)`;

const READ = `
  select json_build_object(
    'orders', (select coalesce(json_agg(o order by id), '[]') from (
      select id, user_id as "userId", side, status, quantity, limit_price * 100 as limit,
        filled_qty as filled, held * case side when 'buy' then 100 else 1 end as held,
        send_at is not null as queued, cancel_requested or amend is not null as waiting,
        coalesce(notices, 0) as notices, coalesce(fills, '[]') as fills
      from orders
      left join (
        select order_id as id, json_agg(
          json_build_object('id', fill_id, 'quantity', quantity, 'price', price * 100) order by sequence
        ) as fills from fills group by 1
      ) f using (id)
      left join (
        select (subject->>'id')::uuid as id, count(*) as notices from notifications group by 1
      ) n using (id)
    ) o),
    'balances', (select json_agg(b order by "userId", "isCash") from (
      select user_id as "userId", asset = 'THB' as "isCash", available * ${UNIT} as available,
        held * ${UNIT} as held, owed * ${UNIT} as owed
      from balances
    ) b),
    'entries', (select json_agg(e order by "userId", "isCash") from (
      select user_id as "userId", asset = 'THB' as "isCash", sum(amount) as all,
        ${pocket('available')} as available, ${pocket('held')} as held, -${pocket('owed')} as owed
      from entries group by 1, 2
    ) e)
  ) as books`;

export async function readBooks(database: {
  query<Row>(text: string): Promise<Row[]>;
}): Promise<Books> {
  const [row] = await database.query<{ books: Books }>(READ);
  if (!row) throw new Error('The books could not be read');
  return row.books;
}

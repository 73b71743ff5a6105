import { queryClient } from './cache';
import { orderKey, storeOrder } from './order-cache';

const listKey = ['orders', 'list', { show: 'all' }];

afterEach(() => queryClient.clear());

test('an update that arrives late does not undo a newer one, in the detail or in a list', () => {
  const other = { id: 'B', version: 1, status: 'open' };
  const listOf = (order) => ({ pages: [{ items: [order, other] }], pageParams: [undefined] });
  queryClient.setQueryData(listKey, listOf({ id: 'A', version: 1, status: 'submitted' }));

  const filled = { id: 'A', version: 3, status: 'filled' };
  storeOrder(filled);
  storeOrder({ id: 'A', version: 2, status: 'open' });

  expect(queryClient.getQueryData(orderKey('A'))).toEqual(filled);
  expect(queryClient.getQueryData(listKey)).toEqual(listOf(filled));
});

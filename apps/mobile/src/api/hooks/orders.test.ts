import { queryClient } from '../cache';
import { api } from '../client';
import { orderKey } from '../order-cache';
import { applyEvents } from '../stream/events';
import { placeOrder } from './orders';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  queryClient.clear();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('a fill that the stream brings before the HTTP reply is not undone by that reply', async () => {
  const filled = { id: 'A', version: 3, status: 'filled' };
  jest.spyOn(api, 'placeOrder').mockImplementation(async () => {
    applyEvents([{ type: 'order_update', order: filled }]);
    return { id: 'A', version: 1, status: 'submitted' };
  });

  await placeOrder({}, 'key');

  expect(queryClient.getQueryData(orderKey('A'))).toEqual(filled);
});

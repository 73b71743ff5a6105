import { screen, waitFor } from '@testing-library/react-native';
import { setServerTime } from '@/api/server-clock';
import { useConnection } from '@/stores/connection';
import {
  blockNetwork,
  launchAs,
  phone,
  standin,
  tapNotification,
  waitForStream,
} from '../../../testing/app';
import { newShareholder } from '../../../testing/holdings';
import { greyOldQuotes, useMarketData } from './market-data';

const mockDrawn: string[] = [];
jest.mock('@/components/ui/Avatar', () => ({
  Avatar: ({ text }) => void mockDrawn.push(text),
}));

const tick = (price: string) => standin.sandbox.sendQuote({ body: { symbol: 'PTT', price } });
const expectTotal = (text: string) =>
  waitFor(() => expect(screen.getByTestId('portfolio-total')).toHaveTextContent(text));

test('Home follows ticks, by polling while the stream is down and by stream once it is back', async () => {
  await launchAs(await newShareholder());
  await waitForStream();
  await tick('21');
  await expectTotal('฿10,099.85');
  expect(screen.getByTestId('portfolio-day-change')).toHaveTextContent('+฿100.00 (+1.00%)');

  blockNetwork('stream');
  await waitFor(() => expect(useConnection.getState().streaming).toBe(false));
  await tick('19');
  await expectTotal('฿9,899.85');
  expect(screen.queryByText(/Offline/)).toBeNull();

  blockNetwork('nothing');
  await waitForStream();
  await tick('22');
  await expectTotal('฿10,199.85');
});

test('a tick draws the price again and not its row, and a price greys after 60 s', async () => {
  const investor = await standin.newInvestor();
  const instrumentId = standin.idOf('PTT');
  await investor.api.addToWatchlist({ params: { instrumentId } });
  await launchAs(investor, 'explore');
  await screen.findByText('฿20.00');
  expect(mockDrawn).toContain('PTT');

  mockDrawn.length = 0;
  await tick('20.5');
  await screen.findByText('฿20.50');
  expect(mockDrawn).not.toContain('PTT');

  const quote = () => useMarketData.getState().quotes[instrumentId];
  expect(quote()).toMatchObject({ price: '20.5', previousClose: '20', ceiling: '26' });
  const ageBy = (ms: number) => {
    setServerTime(new Date(Date.parse(quote().asOf) + ms).toISOString());
    greyOldQuotes();
  };
  ageBy(55_000);
  expect(quote().stale).toBe(false);
  ageBy(61_000);
  expect(await screen.findByText('Delayed')).toBeOnTheScreen();
});

test('a tap on a notification in the tray opens its order and marks it read', async () => {
  const investor = await standin.newInvestor();
  await launchAs(investor);
  await waitForStream();
  const trade = { quantity: '100', price: '20' };
  const { id } = await investor.order({
    instrumentId: standin.idOf('PTT'),
    quantity: trade.quantity,
    limitPrice: trade.price,
  });
  await standin.settle();
  await standin.sandbox.sendFill({ body: { orderId: id, fillId: 'F1', ...trade } });
  await waitFor(() => expect(phone.tray).toHaveLength(1));

  tapNotification(phone.tray[0]);

  expect(await screen.findByText('Order status')).toBeOnTheScreen();
  await waitFor(async () => expect((await investor.api.listNotifications()).unread).toBe(0));
});

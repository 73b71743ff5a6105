import { screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/api/cache';
import { press, standin, waitForStream } from '../../../testing/app';
import { expectText, openTicket } from '../../../testing/trading';

const mockDrawn = [];

function mockRecording(path, name) {
  const actual = jest.requireActual(path);
  return {
    ...actual,
    [name](props) {
      mockDrawn.push(props.children);
      return actual[name](props);
    },
  };
}

jest.mock('@/components/ui/Text', () => mockRecording('@/components/ui/Text', 'Text'));
jest.mock('@/components/ui/Figure', () => mockRecording('@/components/ui/Figure', 'Figure'));

/** Every word and figure that is drawn between a tick and the moment that it shows. */
async function drawnByTick(price) {
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  mockDrawn.length = 0;
  await standin.sandbox.sendQuote({ body: { symbol: 'PTT', price } });
  // The quote and the book can come in frames of their own.
  await screen.findByText(new RegExp(`^฿${price} `));
  await expectText('best-offers', new RegExp(price));
  return [...mockDrawn];
}

test('a tick draws again only the ticket’s figures that it changes', async () => {
  await openTicket(await standin.newInvestor(), 'PTT');
  await waitForStream();
  await drawnByTick('20.10');

  const asLimit = await drawnByTick('20.50');
  expect(asLimit.sort()).toEqual(['20.45', '20.50', 'Bid', 'Offer', '฿20.50 +2.50%']);

  await press('Market', 'radio');
  const asMarket = await drawnByTick('20.30');
  expect(asMarket.sort()).toEqual(
    [
      ...['฿20.30 +1.50%', 'Bid', '20.25', 'Offer', '20.30'],
      ...['Order value', '฿2,030.00', 'Estimated cost', '฿2,030.15'],
    ].sort(),
  );
});

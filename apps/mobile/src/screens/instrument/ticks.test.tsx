import { screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/api/cache';
import { launchAs, standin, waitForStream } from '../../../testing/app';
import { newShareholder } from '../../../testing/holdings';
import { expectText } from '../../../testing/trading';

const mockDrawn = [];

jest.mock('@/components/ui/Text', () => {
  const actual = jest.requireActual('@/components/ui/Text');
  return {
    ...actual,
    Text(props) {
      mockDrawn.push(props.children);
      return actual.Text(props);
    },
  };
});

test('a tick draws again what it changes, and not the rest of the detail', async () => {
  await launchAs(await newShareholder(), `instruments/${standin.idOf('PTT')}`);
  await waitForStream();
  await Promise.all(['analysis', 'position', 'price-chart'].map((id) => screen.findByTestId(id)));
  const tick = (price) => standin.sandbox.sendQuote({ body: { symbol: 'PTT', price } });
  await tick('20.10');
  await expectText('price', '฿20.10');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  mockDrawn.length = 0;
  await tick('20.50');
  await expectText('price', '฿20.50');
  await expectText('position', /\+฿50\.00 \(\+2\.50%\)/);

  expect(mockDrawn).toContain('Gain or loss');
  const untouched = ['PTT', 'Risk 5', '1W', 'Ceiling', 'Analysis', 'Lot size', 'Bid'];
  expect(mockDrawn.filter((text) => untouched.includes(text))).toEqual([]);
});

import { screen } from '@testing-library/react-native';
import { launchAs, press, pressKeys, standin } from '../../../testing/app';
import { newShareholder } from '../../../testing/holdings';
import { enterPin, expectText } from '../../../testing/trading';

test('a withdrawal is held until the bank confirms it, and then leaves once', async () => {
  const investor = await standin.newInvestor();
  standin.simulator.bank.setMode('slow');
  await launchAs(investor, 'cash');
  await press('Withdraw');
  await screen.findByText('฿10,000.00 can be withdrawn');
  await pressKeys('12500');
  expect(screen.getByRole('button', { name: 'Review' })).toBeDisabled();
  await press(/Delete/);
  await press('Review');
  await press('Confirm withdrawal');
  await enterPin(investor.confirmation.pin);
  await expectText('transfer-state', 'In progress');
  expect(await investor.cash()).toMatchObject({ available: '8750.00', onHold: '1250.00' });

  standin.simulator.bank.setMode('normal');
  await expectText('transfer-state', 'Done');
  await press('Done');
  await expectText('can-buy', /฿8,750\.00/);
  await expectText('transfer-row', /฿1,250\.00.*Done/);
  expect(await investor.cash()).toMatchObject({ available: '8750.00', onHold: '0.00' });
});

test('hidden balances stay hidden on Cash and in the statement', async () => {
  await launchAs(await newShareholder(), 'cash');
  await expectText('can-buy', /฿7,999\.85/);
  await press('Hide balances');
  expect(screen.queryAllByText(/[฿$]\d/)).toEqual([]);

  await press(/^Statement/);
  await expectText('statement-line', /Buy PTT••••••/);
  await press('Show balances');
  await expectText('statement-line', /฿2,000\.15/);
});

test('the statement is narrowed by Bangkok months', async () => {
  const investor = await newShareholder();
  // Still January in UTC.
  await standin.sandbox.moveClock({ body: { now: '2027-02-01T00:30:00+07:00' } });
  await launchAs(investor, 'statement');
  await screen.findByText('Buy PTT');
  await press('This month', 'tab');
  await screen.findByText('Nothing in this period');
  await press('Last month', 'tab');
  await screen.findByText('Buy PTT');
  await press('Last year', 'tab');
  expect(await screen.findByText('Nothing in this period')).toBeOnTheScreen();
});

import { act, renderHook } from '@testing-library/react-native';
import { groupTyped, typeKey } from './typed-number';
import { useTypedNumber } from './use-typed-number';

test.each([
  ['20.50', 2, '20.50'],
  ['.5', 2, '0.5'],
  ['007', 2, '7'],
  ['1.2.3', 2, '1.23'],
  ['1.239', 2, '1.23'],
  ['0.00000001', 8, '0.00000001'],
  ['100.', 0, '100'],
  ['1234567890123', 2, '123456789012'],
])('typing %s with %d decimals gives %s', (keys, decimals, text) => {
  expect([...keys].reduce((typed, key) => typeKey(typed, key, decimals), '')).toBe(text);
});

test.each([
  ['1234567', '1,234,567'],
  ['1500.', '1,500.'],
  ['0.12340', '0.12340'],
])('%s shows as %s', (text, shown) => {
  expect(groupTyped(text)).toBe(shown);
});

test('a digit replaces a suggested number, and delete edits it', () => {
  const { result } = renderHook(() => useTypedNumber({ decimals: 2, initial: '100' }));
  act(() => result.current.press('5'));
  act(() => result.current.press('0'));
  expect(result.current.text).toBe('50');

  act(() => result.current.set('20.50'));
  act(() => result.current.press('delete'));
  act(() => result.current.press('5'));
  expect(result.current.text).toBe('20.55');
});

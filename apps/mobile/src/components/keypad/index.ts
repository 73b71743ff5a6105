export { AmountDisplay } from './AmountDisplay';
export { Keypad } from './Keypad';
export { PinPad } from './PinPad';
export { groupTyped } from './typed-number';
export { useTypedNumber, type TypedNumber } from './use-typed-number';

import { screen } from '@testing-library/react-native';
import { press, standin, typeInto } from './app';

export const NATIONAL_ID = '1-1017-00203-45-0';

/** Types the code that the server has just sent to this address. */
export async function enterCode(to: string) {
  const label = 'Six-digit code';
  await screen.findByLabelText(label);
  const { code } = await standin.sandbox.getInbox({ query: { to } });
  await typeInto(label, code!);
}

export async function signInByCode(to: string) {
  await typeInto('Mobile number or e-mail', to);
  await press('Send me a code');
  await enterCode(to);
}

export async function fillDetails() {
  await typeInto('First name', 'Test');
  await typeInto('Last name', 'Applicant');
  await typeInto('National ID', NATIONAL_ID);
  await typeInto('Date of birth', '๒๙/๐๒/๒๕๔๓');
  await typeInto('Address', '1 Example Road, Bangkok');
  await press(/I accept the account terms/, 'checkbox');
}

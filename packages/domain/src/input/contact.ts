import { plainText, withoutSeparators } from './digits';
import { accepted, type Parsed, refused } from './parsed';

const THAI_MOBILE = /^(?:(?:\+|00)?660?|0)([689]\d{8})$/;
const EMAIL =
  /^[\w!#$%&'*+/=?^`{|}~-]+(?:\.[\w!#$%&'*+/=?^`{|}~-]+)*@(?:[a-z\d-]+\.)+[a-z][a-z\d-]+$/;
const MAX_EMAIL_LENGTH = 254;

/** A Thai mobile number in E.164 form, such as `+66812345678`. */
export function parsePhone(typed: string): Parsed<string> {
  const text = withoutSeparators(typed);
  if (text === '') return refused('required');
  const subscriber = THAI_MOBILE.exec(text)?.[1];
  return subscriber ? accepted(`+66${subscriber}`) : refused('invalid_phone');
}

/** `+66812345678` is shown as `081-234-5678`. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+66(\d{2})(\d{3})(\d{4})$/, '0$1-$2-$3');
}

export function parseEmail(typed: string): Parsed<string> {
  const text = plainText(typed).toLowerCase();
  if (text === '') return refused('required');
  return text.length <= MAX_EMAIL_LENGTH && EMAIL.test(text)
    ? accepted(text)
    : refused('invalid_email');
}

export interface Contact {
  kind: 'phone' | 'email';
  address: string;
}

/** The sign-in field, which takes either a phone number or an e-mail address. */
export function parseContact(typed: string): Parsed<Contact> {
  const kind = /[@a-z]/i.test(typed) ? 'email' : 'phone';
  const parsed = kind === 'email' ? parseEmail(typed) : parsePhone(typed);
  return parsed.ok ? accepted({ kind, address: parsed.value }) : parsed;
}

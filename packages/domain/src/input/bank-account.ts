import { withoutSeparators } from './digits';
import { accepted, type Parsed, refused } from './parsed';

export interface Bank {
  /** The Bank of Thailand's three-digit code. */
  code: string;
  shortName: string;
  name: { en: string; th: string };
  accountDigits: number;
}

function bank(code: string, shortName: string, en: string, th: string, accountDigits = 10): Bank {
  return { code, shortName, name: { en, th }, accountDigits };
}

export const BANKS: readonly Bank[] = [
  bank('004', 'KBANK', 'Kasikornbank', 'ธนาคารกสิกรไทย'),
  bank('014', 'SCB', 'Siam Commercial Bank', 'ธนาคารไทยพาณิชย์'),
  bank('002', 'BBL', 'Bangkok Bank', 'ธนาคารกรุงเทพ'),
  bank('006', 'KTB', 'Krungthai Bank', 'ธนาคารกรุงไทย'),
  bank('025', 'BAY', 'Bank of Ayudhya (Krungsri)', 'ธนาคารกรุงศรีอยุธยา'),
  bank('011', 'ttb', 'TMBThanachart Bank', 'ธนาคารทหารไทยธนชาต'),
  bank('030', 'GSB', 'Government Savings Bank', 'ธนาคารออมสิน', 12),
  bank('024', 'UOB', 'United Overseas Bank (Thai)', 'ธนาคารยูโอบี'),
  bank('022', 'CIMB', 'CIMB Thai Bank', 'ธนาคารซีไอเอ็มบี ไทย'),
  bank('069', 'KKP', 'Kiatnakin Phatra Bank', 'ธนาคารเกียรตินาคินภัทร'),
  bank('073', 'LH', 'Land and Houses Bank', 'ธนาคารแลนด์ แอนด์ เฮ้าส์'),
  bank('067', 'TISCO', 'TISCO Bank', 'ธนาคารทิสโก้', 14),
  bank('033', 'GHB', 'Government Housing Bank', 'ธนาคารอาคารสงเคราะห์', 12),
  bank(
    '034',
    'BAAC',
    'Bank for Agriculture and Agricultural Cooperatives',
    'ธนาคารเพื่อการเกษตรและสหกรณ์การเกษตร',
    12,
  ),
];

export function findBank(code: string): Bank | undefined {
  return BANKS.find((candidate) => candidate.code === code);
}

export function parseAccountNumber(typed: string, bankCode: string): Parsed<string> {
  const accountDigits = findBank(bankCode)?.accountDigits;
  if (accountDigits === undefined) return refused('unknown_bank');
  const digits = withoutSeparators(typed);
  if (digits === '') return refused('required');
  return /^\d+$/.test(digits) && digits.length === accountDigits
    ? accepted(digits)
    : refused('invalid_account_number', { digits: accountDigits });
}

export function maskAccountNumber(digits: string): string {
  return `•••• ${digits.slice(-4)}`;
}

import type { Listing } from '@sft/contract';

/** Each house's English name, the Thai name within its company's name, and its FundConnext code. */
const HOUSES: [en: string, th: string, code?: string][] = [
  ['Aberdeen', 'อเบอร์ดีน', 'ABERDEEN'],
  ['AIA', 'เอไอเอ'],
  ['Asset Plus', 'แอสเซท พลัส', 'ASSETFUND'],
  ['BBL', 'บัวหลวง', 'BBLAM'],
  ['DAOL', 'ดาโอ'],
  ['Eastspring', 'อีสท์สปริง'],
  ['First Plus', 'เฟิร์ส พลัส'],
  ['Kasikorn', 'กสิกรไทย', 'KASSET'],
  ['Kiatnakin Phatra', 'เกียรตินาคินภัทร', 'PHATRA ASSET'],
  ['Krung Thai', 'กรุงไทย', 'KTAM'],
  ['Krungsri', 'กรุงศรี', 'KSAM'],
  ['Land and Houses', 'แลนด์ แอนด์ เฮ้าส์', 'LHFUND'],
  ['MFC', 'เอ็มเอฟซี', 'MFC'],
  ['One', 'วรรณ', 'ONEAM'],
  ['Phillip', 'ฟิลลิป'],
  ['Principal', 'พรินซิเพิล', 'CPAM'],
  ['Sawakami', 'ซาวาคามิ'],
  ['SCB', 'ไทยพาณิชย์', 'SCBAM'],
  ['Talis', 'ทาลิส', 'TALISAM'],
  ['TISCO', 'ทิสโก้', 'TISCOASSET'],
  ['UOB', 'ยูโอบี', 'UOBAM'],
  ['XSpring', 'เอ็กซ์สปริง'],
];

/** The NAV file names a house in Thai and the profile by code: both must give one filter entry. */
export function knownHouse(
  written: string,
): Pick<Listing, 'fundHouse' | 'fundHouseTh'> | undefined {
  const house = HOUSES.find(
    ([, th, code]) => written.includes(th) || written.toUpperCase() === code,
  );
  return house && { fundHouse: `${house[0]} Asset Management`, fundHouseTh: `บลจ. ${house[1]}` };
}

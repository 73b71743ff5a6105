import { drawFor } from './draw';
import { type SimulatedListing, simulatedListing } from './listing';
import { PLACE_NAMES } from './place-names';
import { type Sector, SECTORS } from './sectors';

const TRADES: [code: string, en: string, th: string, sector: Sector][] = [
  ['PW', 'Power', 'เพาเวอร์', 'energy'],
  ['SL', 'Solar', 'โซลาร์', 'energy'],
  ['WT', 'Water Works', 'การประปา', 'energy'],
  ['LS', 'Leasing', 'ลีสซิ่ง', 'finance'],
  ['IN', 'Insurance', 'ประกันภัย', 'finance'],
  ['RT', 'Retail', 'รีเทล', 'commerce'],
  ['TD', 'Trading', 'เทรดดิ้ง', 'commerce'],
  ['LG', 'Logistics', 'โลจิสติกส์', 'transport'],
  ['MR', 'Marine', 'มารีน', 'transport'],
  ['SW', 'Software', 'ซอฟต์แวร์', 'technology'],
  ['NW', 'Networks', 'เน็ตเวิร์ค', 'technology'],
  ['CT', 'Circuits', 'เซอร์คิต', 'electronics'],
  ['HP', 'Hospital', 'การแพทย์', 'health'],
  ['PH', 'Pharma', 'เภสัชกรรม', 'health'],
  ['FD', 'Foods', 'ฟู้ดส์', 'food'],
  ['SG', 'Sugar', 'น้ำตาล', 'food'],
  ['RC', 'Rice', 'ค้าข้าว', 'food'],
  ['RB', 'Rubber', 'ยางพารา', 'food'],
  ['LD', 'Land', 'แลนด์', 'property'],
  ['CN', 'Construction', 'ก่อสร้าง', 'property'],
  ['ES', 'Industrial Estate', 'นิคมอุตสาหกรรม', 'property'],
  ['ST', 'Steel', 'สตีล', 'materials'],
  ['PK', 'Packaging', 'บรรจุภัณฑ์', 'materials'],
  ['AU', 'Auto Parts', 'ชิ้นส่วนยานยนต์', 'materials'],
  ['CH', 'Chemicals', 'เคมีภัณฑ์', 'materials'],
  ['TX', 'Textiles', 'สิ่งทอ', 'materials'],
  ['HT', 'Hotels', 'โฮเทล', 'leisure'],
  ['MD', 'Media', 'มีเดีย', 'leisure'],
];

/** 840 companies that do not exist, so that the market has a real one's size. */
export function inventedThaiStocks(seed: number): SimulatedListing[] {
  return TRADES.flatMap(([tradeCode, trade, tradeTh, sector]) =>
    PLACE_NAMES.map(([placeCode, place, placeTh]) => {
      const symbol = placeCode + tradeCode;
      // As on SET, most prices are a few baht.
      const price = Math.exp(drawFor(`${seed}/${symbol}`).between('price', -0.5, 4));
      return simulatedListing({
        assetClass: 'th_stock',
        symbol,
        name: `${place} ${trade}`,
        nameTh: `${placeTh} ${tradeTh}`,
        price: price.toFixed(2),
        ...SECTORS[sector],
      });
    }),
  ).sort((a, b) => (a.symbol < b.symbol ? -1 : 1));
}

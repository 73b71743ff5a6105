import { simulatedListing } from './listing';

const US: [symbol: string, name: string, nameTh: string, price: string][] = [
  ['AAPL', 'Apple', 'แอปเปิล', '250'],
  ['MSFT', 'Microsoft', 'ไมโครซอฟท์', '482.6'],
  ['NVDA', 'NVIDIA', 'เอ็นวิเดีย', '181.25'],
  ['GOOGL', 'Alphabet', 'อัลฟาเบท', '268.4'],
  ['AMZN', 'Amazon', 'แอมะซอน', '226.15'],
  ['META', 'Meta Platforms', 'เมตา แพลตฟอร์มส์', '655.3'],
  ['TSLA', 'Tesla', 'เทสลา', '412.8'],
  ['AVGO', 'Broadcom', 'บรอดคอม', '338.45'],
  ['BRK.B', 'Berkshire Hathaway B', 'เบิร์กเชียร์ แฮธาเวย์', '495.1'],
  ['JPM', 'JPMorgan Chase', 'เจพีมอร์แกน เชส', '304.7'],
  ['V', 'Visa', 'วีซ่า', '341.2'],
  ['MA', 'Mastercard', 'มาสเตอร์การ์ด', '562.9'],
  ['LLY', 'Eli Lilly', 'อีไล ลิลลี่', '874.5'],
  ['JNJ', 'Johnson & Johnson', 'จอห์นสัน แอนด์ จอห์นสัน', '192.35'],
  ['WMT', 'Walmart', 'วอลมาร์ต', '104.6'],
  ['COST', 'Costco', 'คอสต์โก้', '918.2'],
  ['KO', 'Coca-Cola', 'โคคา-โคล่า', '69.85'],
  ['MCD', "McDonald's", 'แมคโดนัลด์', '306.4'],
  ['SBUX', 'Starbucks', 'สตาร์บัคส์', '85.3'],
  ['NKE', 'Nike', 'ไนกี้', '66.75'],
  ['DIS', 'Walt Disney', 'วอลต์ ดิสนีย์', '111.9'],
  ['AMD', 'Advanced Micro Devices', 'เอเอ็มดี', '214.55'],
  ['INTC', 'Intel', 'อินเทล', '36.4'],
  ['XOM', 'Exxon Mobil', 'เอ็กซอน โมบิล', '115.8'],
];

const HONG_KONG: [symbol: string, name: string, nameTh: string, price: string, lot: number][] = [
  ['0700', 'Tencent Holdings', 'เทนเซ็นต์', '612', 100],
  ['9988', 'Alibaba Group', 'อาลีบาบา', '154.3', 100],
  ['1810', 'Xiaomi', 'เสียวหมี่', '43.2', 200],
  ['0005', 'HSBC Holdings', 'เอชเอสบีซี', '108.6', 400],
  ['1299', 'AIA Group', 'เอไอเอ', '78.45', 200],
  ['3690', 'Meituan', 'เหม่ยถวน', '101.2', 100],
  ['1211', 'BYD', 'บีวายดี', '99.5', 100],
  ['0941', 'China Mobile', 'ไชน่า โมบายล์', '85.9', 500],
  ['0388', 'Hong Kong Exchanges and Clearing', 'ตลาดหลักทรัพย์ฮ่องกง', '421.4', 100],
  ['9618', 'JD.com', 'เจดีดอทคอม', '121.7', 50],
  ['2318', 'Ping An Insurance', 'ผิงอัน ประกันภัย', '57.3', 500],
  ['0939', 'China Construction Bank', 'ธนาคารก่อสร้างจีน', '7.86', 1000],
];

export const US_STOCKS = US.map(([symbol, name, nameTh, price]) =>
  simulatedListing({ assetClass: 'us_stock', symbol, name, nameTh, price }),
);

export const HONG_KONG_STOCKS = HONG_KONG.map(([symbol, name, nameTh, price, lotSize]) =>
  simulatedListing({ assetClass: 'hk_stock', symbol, name, nameTh, price, lotSize }),
);

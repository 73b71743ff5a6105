import { simulatedListing } from './listing';

const ROWS: [symbol: string, name: string, nameTh: string, priceThb: string][] = [
  ['BTC', 'Bitcoin', 'บิตคอยน์', '3400000'],
  ['ETH', 'Ethereum', 'อีเธอเรียม', '120000'],
  ['SOL', 'Solana', 'โซลานา', '5400'],
  ['XRP', 'XRP', 'เอ็กซ์อาร์พี', '78.5'],
  ['ADA', 'Cardano', 'คาร์ดาโน', '17.25'],
  ['XLM', 'Stellar', 'สเตลลาร์', '9.4'],
  ['LINK', 'Chainlink', 'เชนลิงก์', '520'],
  ['AVAX', 'Avalanche', 'อวาแลนช์', '610'],
  ['DOT', 'Polkadot', 'โพลคาดอท', '96'],
  ['ESTATE', 'Sample Property Investment Token', 'โทเคนดิจิทัลเพื่อการลงทุนอสังหาฯ ตัวอย่าง', '10'],
];

export const DIGITAL_ASSETS = ROWS.map(([symbol, name, nameTh, price]) =>
  simulatedListing({ assetClass: 'crypto', symbol, name, nameTh, price, minAmount: '100' }),
);

import type { Area } from '../wording';

export const charts = {
  range: { en: 'Chart range', th: 'ช่วงเวลาของกราฟ' },
  range_1D: { en: '1D', th: '1 วัน' },
  range_1W: { en: '1W', th: '1 สัปดาห์' },
  range_1M: { en: '1M', th: '1 เดือน' },
  range_1Y: { en: '1Y', th: '1 ปี' },
  period_1D: { en: 'Today', th: 'วันนี้' },
  period_1W: { en: 'Past week', th: '1 สัปดาห์ที่ผ่านมา' },
  period_1M: { en: 'Past month', th: '1 เดือนที่ผ่านมา' },
  period_1Y: { en: 'Past year', th: '1 ปีที่ผ่านมา' },
  summary: {
    en: 'Price chart. {{period}}: from {{from}} to {{to}}',
    th: 'กราฟราคา {{period}} จาก {{from}} เป็น {{to}}',
  },
  showCandles: { en: 'Show candles', th: 'แสดงกราฟแท่งเทียน' },
  showLine: { en: 'Show a line', th: 'แสดงกราฟเส้น' },
  open: { en: 'O', th: 'เปิด' },
  high: { en: 'H', th: 'สูง' },
  low: { en: 'L', th: 'ต่ำ' },
  close: { en: 'C', th: 'ปิด' },
  empty: { en: 'No prices in this period yet.', th: 'ยังไม่มีข้อมูลราคาในช่วงเวลานี้' },
  failed: { en: 'The chart did not load.', th: 'โหลดกราฟไม่สำเร็จ' },
} satisfies Area;

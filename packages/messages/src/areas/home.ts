import type { Area } from '../wording';

export const home = {
  greeting: { en: 'Hello, {{name}}', th: 'สวัสดี {{name}}' },
  welcome: { en: 'Welcome', th: 'ยินดีต้อนรับ' },
  total: { en: 'Total value', th: 'มูลค่าพอร์ตรวม' },
  today: { en: 'today', th: 'วันนี้' },
  todayDelayed: { en: 'today, some prices delayed', th: 'วันนี้ (บางราคาล่าช้า)' },
  hideBalances: { en: 'Hide balances', th: 'ซ่อนยอดเงิน' },
  showBalances: { en: 'Show balances', th: 'แสดงยอดเงิน' },
  fund: { en: 'Fund account', th: 'ฝากเงิน' },
  available: { en: 'Cash to invest', th: 'เงินสดพร้อมลงทุน' },
  gain: { en: 'Unrealised gain', th: 'กำไรที่ยังไม่รับรู้' },
  loss: { en: 'Unrealised loss', th: 'ขาดทุนที่ยังไม่รับรู้' },
  onHold: { en: 'Cash on hold', th: 'เงินที่กันไว้' },
  allocation: { en: 'Allocation', th: 'สัดส่วนการลงทุน' },
  allocationChart: { en: 'Allocation by asset class', th: 'แผนภูมิสัดส่วนตามประเภทสินทรัพย์' },
  sinceBought: { en: 'vs cost', th: 'จากทุน' },
  cash_THB: { en: 'Thai baht', th: 'เงินบาท' },
  cash_USD: { en: 'US dollars', th: 'ดอลลาร์สหรัฐ' },
  planCash: { en: 'In plans, not yet invested', th: 'เงินรอลงทุนในแผน' },
  emptyTitle: { en: 'Your portfolio starts here', th: 'เริ่มสร้างพอร์ตของคุณ' },
  emptyMessage: {
    en: 'Fund your account, then choose a first investment.',
    th: 'ฝากเงินเข้าบัญชี แล้วเลือกการลงทุนแรกของคุณ',
  },
} satisfies Area;

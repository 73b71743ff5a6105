import type { Area } from '../wording';

export const deletion = {
  title: { en: 'Delete account and data', th: 'ลบบัญชีและข้อมูล' },
  blockedTitle: { en: 'Settle these first', th: 'รายการที่ต้องทำก่อนปิดบัญชี' },
  blockedMessage: {
    en: 'We cannot delete your account while it still holds something of yours.',
    th: 'ยังลบบัญชีไม่ได้ เพราะมีทรัพย์สินหรือรายการค้าง',
  },
  plans: { en: 'Close your plans', th: 'ปิดแผนลงทุน' },
  plansCount: { en: 'Plans still open: {{count}}', th: 'แผนที่ยังเปิดอยู่ {{count}} แผน' },
  orders: { en: 'Cancel your open orders', th: 'ยกเลิกคำสั่งที่ค้างอยู่' },
  ordersCount: { en: 'Orders still live: {{count}}', th: 'คำสั่งที่ยังมีผล {{count}} รายการ' },
  holdings: { en: 'Sell your holdings', th: 'ขายสินทรัพย์ที่ถืออยู่' },
  holdingsCount: { en: 'Holdings left: {{count}}', th: 'เหลือ {{count}} รายการ' },
  owed: { en: 'Repay what you owe', th: 'ชำระยอดค้าง' },
  owedCount: { en: 'Balances owed: {{count}}', th: 'ยอดค้าง {{count}} รายการ' },
  cash: { en: 'Withdraw your cash', th: 'ถอนเงินสดให้หมด' },
  cashCount: { en: 'Baht and dollars must both be zero', th: 'ยอดเงินบาทและดอลลาร์ต้องเป็นศูนย์' },
  transfers: { en: 'Wait for your transfers', th: 'รอรายการโอนเงินให้เสร็จ' },
  transfersCount: { en: 'Transfers in progress: {{count}}', th: 'กำลังดำเนินการ {{count}} รายการ' },
  readyTitle: { en: 'Your account can be closed', th: 'คุณสามารถปิดบัญชีได้' },
  readyMessage: {
    en: 'This cannot be undone. To invest again you would apply afresh.',
    th: 'เมื่อลบแล้วจะกู้คืนไม่ได้ หากต้องการลงทุนอีกต้องสมัครใหม่',
  },
  erased: { en: 'Erased now', th: 'ลบทันที' },
  erasedWhat: {
    en: 'Your contacts, PIN, password, bank link, watchlist, alerts and notifications',
    th: 'ช่องทางติดต่อ PIN รหัสผ่าน การผูกบัญชีธนาคาร รายการติดตาม และการแจ้งเตือน',
  },
  erasedEverything: { en: 'Everything that identifies you', th: 'ข้อมูลทั้งหมดที่ระบุตัวคุณได้' },
  kept: { en: 'Kept for {{years}} years, then erased', th: 'เก็บไว้ {{years}} ปีแล้วจึงลบ' },
  keptWhat: {
    en: 'Your identity records, which a broker must keep with your trading history',
    th: 'หลักฐานการพิสูจน์ตัวตน ซึ่งผู้ให้บริการต้องเก็บคู่กับประวัติการซื้อขาย',
  },
  request: { en: 'Delete my account', th: 'ลบบัญชีของฉัน' },
  confirmTitle: { en: 'Delete your account?', th: 'ลบบัญชีของคุณ?' },
  confirm: { en: 'Yes, delete it', th: 'ยืนยันการลบ' },
  done: {
    en: 'Your account is closed, and we are erasing your data.',
    th: 'ปิดบัญชีแล้ว เรากำลังลบข้อมูลของคุณ',
  },
} satisfies Area;

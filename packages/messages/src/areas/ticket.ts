import type { Area } from '../wording';

export const ticket = {
  size_lots: { en: 'Shares, in lots of {{lot}}', th: 'จำนวนหุ้น (ล็อตละ {{lot}})' },
  size_shares: { en: 'Shares', th: 'จำนวนหุ้น' },
  size_coins: { en: 'Quantity of {{symbol}}', th: 'จำนวน {{symbol}}' },
  size_amount: { en: 'Amount', th: 'จำนวนเงิน' },
  size_face_value: { en: 'Face value', th: 'มูลค่าหน้าตั๋ว' },
  sellingAll: { en: 'All your units, worth about', th: 'ขายทั้งหมด มูลค่าประมาณ' },
  limitPrice: { en: 'Limit price', th: 'ราคาที่กำหนด' },
  bondPrice: {
    en: 'Clean price per ฿1,000 of face value',
    th: 'ราคาต่อหน้าตั๋ว 1,000 บาท ไม่รวมดอกเบี้ย',
  },
  sizeDown: { en: 'Lower the quantity', th: 'ลดจำนวน' },
  sizeUp: { en: 'Raise the quantity', th: 'เพิ่มจำนวน' },
  priceDown: { en: 'Lower the price', th: 'ลดราคา' },
  priceUp: { en: 'Raise the price', th: 'เพิ่มราคา' },
  available_buy: { en: 'Available', th: 'วงเงินซื้อ' },
  available_sell: { en: 'Free to sell', th: 'จำนวนที่ขายได้' },
  most_buy: { en: 'Max', th: 'สูงสุด' },
  most_sell: { en: 'All', th: 'ทั้งหมด' },

  value: { en: 'Order value', th: 'มูลค่าคำสั่ง' },
  valueIn: { en: 'Value in {{currency}}', th: 'มูลค่าเป็น {{currency}}' },
  valueThb: { en: 'In baht at {{rate}}, indicative', th: 'เป็นเงินบาทโดยประมาณ ที่ {{rate}}' },
  accruedInterest: { en: 'Accrued interest', th: 'ดอกเบี้ยค้างรับ' },
  commission: { en: 'Commission', th: 'ค่าคอมมิชชัน' },
  regulatoryFee: { en: 'Regulatory fee, with VAT', th: 'ค่าธรรมเนียมตลาดฯ รวม VAT' },
  total_buy: { en: 'Estimated cost', th: 'ยอดชำระโดยประมาณ' },
  total_sell: { en: 'Estimated proceeds', th: 'ยอดรับโดยประมาณ' },
  totalThb: { en: 'Total in baht, indicative', th: 'เป็นเงินบาทโดยประมาณ' },
  hold: { en: 'Held until it fills', th: 'เงินที่กันไว้จนกว่าจะจับคู่' },
  units: { en: 'Units at the last NAV', th: 'จำนวนหน่วยตาม NAV ล่าสุด' },
  navDate: { en: 'NAV date', th: 'วันที่ใช้ NAV' },
  settlementDate: { en: 'Settles on', th: 'วันชำระราคา' },

  retake: { en: 'Retake the test', th: 'ทำแบบประเมินใหม่' },
  seeRiskProfile: { en: 'See your risk level', th: 'ดูระดับความเสี่ยงของคุณ' },
  seeCash: { en: 'See your cash', th: 'ดูยอดเงินสด' },
  shortOfCash: {
    en: 'Not enough cash: this needs {{needed}}.',
    th: 'วงเงินซื้อไม่พอ ต้องใช้ {{needed}}',
  },
  shortOfUnits: { en: 'That is more than you have free to sell.', th: 'เกินจำนวนที่ขายได้' },
  useLimit: { en: 'Use limit {{price}}', th: 'ใช้ราคา {{price}}' },
  convert: { en: 'Buy dollars', th: 'แลกดอลลาร์' },
  deposit: { en: 'Add cash', th: 'ฝากเงิน' },

  review_buy: { en: 'Review buy', th: 'ตรวจสอบคำสั่งซื้อ' },
  review_sell: { en: 'Review sale', th: 'ตรวจสอบคำสั่งขาย' },
  reviewTitle: { en: 'Review your order', th: 'ตรวจสอบคำสั่ง' },
  confirm_buy: { en: 'Confirm buy', th: 'ยืนยันการซื้อ' },
  confirm_sell: { en: 'Confirm sale', th: 'ยืนยันการขาย' },
  understand: { en: 'I understand', th: 'ฉันเข้าใจและยอมรับความเสี่ยง' },
  about_limit: {
    en: 'It trades only at your price or better. What has not filled by the end of the trading day is cancelled.',
    th: 'จับคู่ที่ราคาที่กำหนดหรือดีกว่าเท่านั้น ส่วนที่ยังไม่จับคู่จะถูกยกเลิกเมื่อสิ้นวันซื้อขาย',
  },
  aboutLastingLimit: {
    en: 'It trades only at your price or better. It stays open, day and night, until it fills or you cancel it.',
    th: 'จับคู่ที่ราคาที่กำหนดหรือดีกว่าเท่านั้น คำสั่งมีผลตลอด 24 ชั่วโมง จนกว่าจะจับคู่ครบหรือคุณยกเลิก',
  },
  about_market: {
    en: 'It trades at the best prices available, which can differ from this estimate. What cannot fill at once is cancelled.',
    th: 'จับคู่ที่ราคาดีที่สุดในตลาด ซึ่งอาจต่างจากที่ประมาณไว้ ส่วนที่จับคู่ไม่ได้ทันทีจะถูกยกเลิก',
  },
  about_ato: {
    en: 'It trades at the opening auction’s price, which can differ from this estimate. What does not fill then is cancelled.',
    th: 'จับคู่ที่ราคาเปิด ซึ่งอาจต่างจากที่ประมาณไว้ ส่วนที่ไม่ได้จับคู่จะถูกยกเลิก',
  },
  about_atc: {
    en: 'It trades at the closing auction’s price, which can differ from this estimate. What does not fill then is cancelled.',
    th: 'จับคู่ที่ราคาปิด ซึ่งอาจต่างจากที่ประมาณไว้ ส่วนที่ไม่ได้จับคู่จะถูกยกเลิก',
  },
  about_amount: {
    en: 'The fund house prices it at the NAV of the date shown, which is not known yet.',
    th: 'บริษัทจัดการจะคำนวณด้วย NAV ของวันที่แสดง ซึ่งยังไม่ประกาศ',
  },
  aboutProtection: {
    en: 'It will not trade beyond {{price}}.',
    th: 'จะไม่จับคู่เกินขอบเขตราคา {{price}}',
  },
  aboutHold: {
    en: 'We hold enough for the highest price it could pay, and return what is not spent.',
    th: 'ระบบจะกันเงินตามราคาสูงสุดที่เป็นไปได้ และคืนส่วนที่ไม่ได้ใช้',
  },
  aboutExchange: {
    en: 'It settles in US dollars; figures in baht are indicative.',
    th: 'ชำระราคาเป็นดอลลาร์สหรัฐ ยอดเงินบาทเป็นเพียงการประมาณ',
  },

  amend_buy: { en: 'Change buy', th: 'แก้ไขคำสั่งซื้อ' },
  amend_sell: { en: 'Change sale', th: 'แก้ไขคำสั่งขาย' },
  newTotal: { en: 'Total, including filled', th: 'จำนวนรวมใหม่ (รวมที่จับคู่แล้ว)' },
  currentOrder: { en: 'Current order', th: 'คำสั่งปัจจุบัน' },
  extraHold: { en: 'Extra cash held', th: 'เงินที่กันเพิ่ม' },
  aboutAmend: {
    en: 'A new price or a larger quantity loses its place in the queue. The order can still fill until the market accepts the change.',
    th: 'การเปลี่ยนราคาหรือเพิ่มจำนวนจะทำให้เสียลำดับคิว และคำสั่งเดิมยังจับคู่ได้จนกว่าตลาดจะรับการแก้ไข',
  },
  confirmAmend: { en: 'Confirm change', th: 'ยืนยันการแก้ไข' },
  amendSummary: { en: 'Change {{symbol}} to {{terms}}', th: 'แก้ไข {{symbol}} เป็น {{terms}}' },
} satisfies Area;

import type { Area } from '../wording';

export const ordersRefusals = {
  orders_paused: {
    en: 'We are not taking new orders in this product right now. You can still cancel.',
    th: 'ขณะนี้งดรับคำสั่งใหม่สำหรับผลิตภัณฑ์นี้ชั่วคราว แต่ยังยกเลิกคำสั่งเดิมได้',
  },
  order_instrument_unknown: {
    en: 'We do not offer this instrument.',
    th: 'ไม่พบหลักทรัพย์นี้ในรายการที่เปิดให้ซื้อขาย',
  },
  order_size_twice: {
    en: 'Give the size of the order in one way only.',
    th: 'กรุณาระบุขนาดคำสั่งเพียงแบบเดียว',
  },
  order_finished: { en: 'This order has already ended.', th: 'คำสั่งนี้สิ้นสุดแล้ว' },
  fills_exceed_order: {
    en: 'These fills add up to more than the order.',
    th: 'ยอดจับคู่รวมเกินจำนวนในคำสั่ง',
  },
  order_in_plan: {
    en: 'A plan placed this order. Pause or close the plan instead.',
    th: 'คำสั่งนี้เป็นของแผนลงทุน หากต้องการหยุด กรุณาพักหรือปิดแผน',
  },
  amend_not_open: {
    en: 'Only a limit order that is open in the market can be changed.',
    th: 'แก้ไขได้เฉพาะคำสั่งแบบระบุราคาที่รอจับคู่อยู่ในตลาด',
  },
  amend_in_progress: {
    en: 'The market has not yet answered your last request on this order.',
    th: 'คำขอก่อนหน้าของคำสั่งนี้ยังรอผลจากตลาด',
  },

  // Why an order ended, or why the venue turned a request down.
  cancelled_on_request: { en: 'Cancelled at your request.', th: 'ยกเลิกตามคำขอของคุณ' },
  order_expired: {
    en: 'The order expired when the market closed.',
    th: 'คำสั่งหมดอายุเมื่อตลาดปิด',
  },
  remainder_cancelled: {
    en: 'The part that could not be matched was cancelled.',
    th: 'ส่วนที่จับคู่ไม่ได้ถูกยกเลิก',
  },
  cancelled_by_venue: { en: 'The market cancelled this order.', th: 'ตลาดยกเลิกคำสั่งนี้' },
  closed_by_operator: {
    en: 'We closed this order after checking with the market.',
    th: 'บริษัทปิดคำสั่งนี้หลังตรวจสอบกับตลาดแล้ว',
  },
  venue_unreachable: {
    en: 'We could not reach the trading platform, so nothing was sent.',
    th: 'เชื่อมต่อระบบซื้อขายไม่ได้ จึงยังไม่ได้ส่งคำสั่ง',
  },
  venue_never_received: {
    en: 'The trading platform did not receive it in time.',
    th: 'ระบบซื้อขายไม่ได้รับคำสั่งภายในเวลาที่กำหนด',
  },
  venue_market_closed: {
    en: 'The market was not taking this kind of order at that moment.',
    th: 'ตลาดไม่รับคำสั่งประเภทนี้ในช่วงเวลาดังกล่าว',
  },
  venue_halted: {
    en: 'Trading in this instrument was halted.',
    th: 'หลักทรัพย์นี้ถูกหยุดการซื้อขาย',
  },
  venue_price_refused: {
    en: 'The market did not allow this price.',
    th: 'ราคานี้ไม่เป็นไปตามเกณฑ์ของตลาด',
  },
  venue_below_filled: {
    en: 'That much had already been matched.',
    th: 'คำสั่งถูกจับคู่ถึงจำนวนดังกล่าวไปก่อนแล้ว',
  },
  venue_refused: { en: 'The trading platform refused it.', th: 'ระบบซื้อขายปฏิเสธคำสั่ง' },
  venue_refused_because: {
    en: 'The trading platform refused it: {{reason}}',
    th: 'ระบบซื้อขายปฏิเสธคำสั่ง: {{reason}}',
  },
} satisfies Area;

import type { Area } from '../wording';

export const cashRefusals = {
  bad_signature: { en: 'The signature does not match.', th: 'ลายมือชื่อดิจิทัลไม่ถูกต้อง' },
  bank_unavailable: {
    en: 'We cannot reach the bank right now. Nothing was moved. Please try again shortly.',
    th: 'ขณะนี้ติดต่อธนาคารไม่ได้ ยังไม่มีการโอนเงิน กรุณาลองใหม่ภายหลัง',
  },
  unsettled_cash: {
    en: 'Only {{withdrawable}} has settled. This amount can leave from {{date}}, when your sale settles.',
    th: 'ขณะนี้ถอนหรือแลกได้ {{withdrawable}} ยอดนี้จะทำรายการได้ตั้งแต่วันที่ {{date}} เมื่อค่าขายครบกำหนดชำระราคา',
  },
  nothing_to_convert: {
    en: 'You have none of this currency to convert.',
    th: 'ไม่มียอดเงินสกุลนี้ให้แลก',
  },
  too_small_to_convert: {
    en: 'This amount is too small to convert.',
    th: 'จำนวนเงินน้อยเกินกว่าจะแลกได้',
  },
  quote_expired: {
    en: 'This rate has expired. Get a new one.',
    th: 'อัตราแลกเปลี่ยนนี้หมดอายุแล้ว กรุณาขออัตราใหม่',
  },
  transfer_finished: { en: 'This transfer has already ended.', th: 'รายการโอนนี้สิ้นสุดแล้ว' },
} satisfies Area;

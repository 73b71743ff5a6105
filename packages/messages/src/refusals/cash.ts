import type { Area } from '../wording';

export const cashRefusals = {
  bad_signature: { en: 'The signature does not match.', th: 'ลายมือชื่อดิจิทัลไม่ถูกต้อง' },
  bank_unavailable: {
    en: 'We cannot reach the bank right now. Nothing was moved. Please try again shortly.',
    th: 'ขณะนี้ติดต่อธนาคารไม่ได้ ยังไม่มีการโอนเงิน กรุณาลองใหม่ภายหลัง',
  },
} satisfies Area;

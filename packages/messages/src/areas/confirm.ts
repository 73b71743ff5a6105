import type { Area } from '../wording';

export const confirm = {
  decimalPoint: { en: 'Decimal point', th: 'จุดทศนิยม' },
  deleteDigit: { en: 'Delete the last digit', th: 'ลบตัวเลขล่าสุด' },
  digitsEntered: {
    en: '{{count}} of {{length}} digits entered',
    th: 'กรอกแล้ว {{count}} จาก {{length}} หลัก',
  },
  useBiometrics: { en: 'Use fingerprint or face', th: 'ใช้ลายนิ้วมือหรือใบหน้า' },
  biometricPrompt: { en: 'Confirm this request', th: 'ยืนยันการทำรายการ' },

  title_pin: { en: 'Enter your PIN', th: 'กรอกรหัส PIN' },
  forgotPin: { en: 'Forgot your PIN?', th: 'ลืมรหัส PIN' },

  title_locked: { en: 'PIN locked', th: 'รหัส PIN ถูกล็อก' },
  lockedMessage: {
    en: 'The PIN was wrong five times. To unlock it, verify a one-time code (OTP) sent to your phone.',
    th: 'กรอกรหัส PIN ผิดครบ 5 ครั้ง กรุณายืนยันตัวตนด้วยรหัส OTP ที่จะส่งไปยังเบอร์มือถือของคุณ',
  },
  sendCode: { en: 'Send the code', th: 'ขอรหัส OTP' },
  unlocked: {
    en: 'Your PIN is unlocked. Enter it to go on.',
    th: 'ปลดล็อกแล้ว กรอกรหัส PIN เพื่อทำรายการต่อ',
  },

  title_not_made: { en: 'It did not go through', th: 'ทำรายการไม่สำเร็จ' },
  notMadeMessage: {
    en: 'We checked: this request was not made and no money moved. It is safe to try again.',
    th: 'ตรวจสอบแล้วว่ารายการนี้ไม่เกิดขึ้นและไม่มีการตัดเงิน คุณทำรายการอีกครั้งได้',
  },
  title_unknown: { en: 'No answer yet', th: 'ยังไม่ทราบผลรายการ' },
  unknownMessage: {
    en: 'We cannot reach the server, so we do not know whether this went through. It will never be made twice. If you close this, we keep checking and tell you the result.',
    th: 'เชื่อมต่อระบบไม่ได้ จึงยังไม่ทราบว่ารายการนี้สำเร็จหรือไม่ ระบบจะไม่ทำรายการซ้ำ หากปิดหน้านี้ เราจะตรวจสอบต่อและแจ้งผลให้ทราบ',
  },
  checkAgain: { en: 'Check again', th: 'ตรวจสอบอีกครั้ง' },

  made_order: { en: 'Your order was placed', th: 'ส่งคำสั่งสำเร็จแล้ว' },
  made_transfer: { en: 'Your transfer was received', th: 'ได้รับคำขอโอนเงินแล้ว' },
  made_conversion: { en: 'Your money was converted', th: 'แลกเงินสำเร็จแล้ว' },
  made_plan: { en: 'Your plan was started', th: 'เริ่มแผนลงทุนแล้ว' },
  notMade_order: { en: 'Your order was not placed', th: 'ส่งคำสั่งไม่สำเร็จ' },
  notMade_transfer: { en: 'Your transfer was not made', th: 'ไม่ได้ทำรายการโอนเงิน' },
  notMade_conversion: { en: 'Your money was not converted', th: 'ไม่ได้ทำรายการแลกเงิน' },
  notMade_plan: { en: 'Your plan was not started', th: 'ยังไม่ได้เริ่มแผนลงทุน' },
  lateMade: {
    en: 'The answer to your last request never arrived, so we checked. It went through once; there is no need to send it again.',
    th: 'รายการล่าสุดของคุณไม่ได้รับการตอบกลับ เราตรวจสอบแล้วพบว่าทำรายการสำเร็จ 1 ครั้ง ไม่ต้องส่งซ้ำ',
  },
  lateNotMade: {
    en: 'Your last request was interrupted, so we checked. It did not go through and no money moved.',
    th: 'รายการล่าสุดของคุณขาดการเชื่อมต่อ เราตรวจสอบแล้วพบว่ารายการไม่เกิดขึ้นและไม่มีการตัดเงิน',
  },
  viewRequest: { en: 'View it', th: 'ดูรายการ' },

  disclosureTitle: { en: 'Before you invest', th: 'โปรดอ่านก่อนลงทุน' },
  disclosureVersion: { en: 'Version {{version}}', th: 'ฉบับ {{version}}' },
  acceptDisclosure: { en: 'I have read and accept the risks', th: 'อ่านและยอมรับความเสี่ยงแล้ว' },
} satisfies Area;

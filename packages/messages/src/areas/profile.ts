import type { Area } from '../wording';

export const profile = {
  title: { en: 'Profile', th: 'โปรไฟล์' },
  noName: { en: 'New investor', th: 'ผู้ลงทุนใหม่' },
  riskValidUntil: { en: 'Valid until {{date}}', th: 'ใช้ได้ถึง {{date}}' },
  riskExpired: {
    en: 'This is over two years old. Retake it before you trade.',
    th: 'ผลประเมินเกิน 2 ปีแล้ว กรุณาทำใหม่ก่อนซื้อขาย',
  },
  retake: { en: 'Retake the questionnaire', th: 'ทำแบบประเมินใหม่' },
  questionnaire: { en: 'Risk questionnaire', th: 'แบบประเมินความเสี่ยง' },
  seeResult: { en: 'See my level', th: 'ดูผลประเมิน' },
  resultTitle: { en: 'Your risk level', th: 'ระดับความเสี่ยงของคุณ' },
  resultMessage: {
    en: 'We ask you to confirm before you buy anything above your level. Digital assets need level {{level}} or more.',
    th: 'เราจะขอให้คุณยืนยันก่อนซื้อสินทรัพย์ที่เสี่ยงกว่าระดับของคุณ ส่วนสินทรัพย์ดิจิทัลต้องมีระดับ {{level}} ขึ้นไป',
  },
  discardTitle: { en: 'Leave the questionnaire?', th: 'ออกจากแบบประเมิน?' },
  discardMessage: {
    en: 'These answers will not be saved. Your current level stays.',
    th: 'คำตอบจะไม่ถูกบันทึก และระดับความเสี่ยงเดิมยังคงอยู่',
  },

  account: { en: 'Account', th: 'บัญชี' },
  bankAccount: { en: 'Bank account', th: 'บัญชีธนาคาร' },
  linkedAccount: { en: 'Deposits and withdrawals use this account.', th: 'การฝากและถอนเงินใช้บัญชีนี้' },
  changeBank: { en: 'Link another account', th: 'เปลี่ยนบัญชีธนาคาร' },
  newPhone: { en: 'New mobile number', th: 'เบอร์มือถือใหม่' },
  currentPhone: { en: 'Current number', th: 'เบอร์ปัจจุบัน' },
  changeNeedsReview: {
    en: 'To keep your money safe, our staff review this change before it takes effect.',
    th: 'เพื่อความปลอดภัย เจ้าหน้าที่จะตรวจสอบก่อนการเปลี่ยนแปลงมีผล',
  },
  sendForReview: { en: 'Send for review', th: 'ส่งคำขอ' },
  changePending: { en: 'Your request is being reviewed', th: 'คำขออยู่ระหว่างตรวจสอบ' },
  changePendingSince: {
    en: 'Sent on {{date}}. Nothing changes until it is approved.',
    th: 'ส่งเมื่อ {{date}} ข้อมูลเดิมยังใช้ได้จนกว่าจะอนุมัติ',
  },
  changeRejected: { en: 'Your last request was declined', th: 'คำขอล่าสุดไม่ได้รับอนุมัติ' },

  security: { en: 'Security', th: 'ความปลอดภัย' },
  changePin: { en: 'Change PIN', th: 'เปลี่ยน PIN' },
  currentPin: { en: 'The current one first, then a new one', th: 'ยืนยัน PIN ปัจจุบันก่อนตั้ง PIN ใหม่' },
  newPin: { en: 'New PIN', th: 'PIN ใหม่' },
  pinChanged: { en: 'PIN changed', th: 'เปลี่ยน PIN แล้ว' },
  setPassword: { en: 'Set a password', th: 'ตั้งรหัสผ่าน' },
  changePassword: { en: 'Change password', th: 'เปลี่ยนรหัสผ่าน' },
  passwordWhy: {
    en: 'A password signs you in without waiting for a code. Saving it signs out your other devices.',
    th: 'ใช้รหัสผ่านเข้าสู่ระบบได้โดยไม่ต้องรอรหัส OTP เมื่อบันทึกแล้ว อุปกรณ์อื่นจะออกจากระบบ',
  },
  passwordSaved: { en: 'Password saved', th: 'บันทึกรหัสผ่านแล้ว' },
  biometrics: { en: 'Confirm with face or fingerprint', th: 'ยืนยันด้วยใบหน้าหรือลายนิ้วมือ' },
  biometricsHint: { en: 'In place of your PIN, on this phone', th: 'ใช้แทน PIN บนเครื่องนี้' },
  biometricsUnavailable: { en: 'Not available on this device', th: 'อุปกรณ์นี้ไม่รองรับ' },
  biometricsPrompt: { en: 'Turn on biometric confirmation', th: 'เปิดใช้การยืนยันด้วยไบโอเมตริก' },

  preferences: { en: 'Preferences', th: 'การตั้งค่า' },
  language: { en: 'Language', th: 'ภาษา' },
  language_th: { en: 'ไทย', th: 'ไทย' },
  language_en: { en: 'English', th: 'English' },
  theme: { en: 'Appearance', th: 'การแสดงผล' },
  theme_system: { en: 'Automatic', th: 'อัตโนมัติ' },
  theme_light: { en: 'Light', th: 'สว่าง' },
  theme_dark: { en: 'Dark', th: 'มืด' },
  haptics: { en: 'Vibrate on touch', th: 'สั่นเมื่อแตะ' },

  signOut: { en: 'Sign out', th: 'ออกจากระบบ' },
  signOutTitle: { en: 'Sign out?', th: 'ออกจากระบบ?' },
  signOutMessage: {
    en: 'Your saved portfolio is removed from this phone. Open orders and plans carry on.',
    th: 'ข้อมูลพอร์ตที่บันทึกไว้จะถูกลบจากเครื่องนี้ คำสั่งและแผนลงทุนยังดำเนินต่อตามปกติ',
  },
  version: { en: 'Version {{version}}', th: 'เวอร์ชัน {{version}}' },
} satisfies Area;

import type { Area } from '../wording';

export const otp = {
  subject: { en: 'Your verification code', th: 'รหัสยืนยันของคุณ' },
  sign_in: {
    en: '{{code}} is your sign-in code. It lasts {{minutes}} minutes. Never share it.',
    th: '{{code}} คือรหัสเข้าสู่ระบบ ใช้ได้ {{minutes}} นาที ห้ามบอกผู้อื่น',
  },
  contact: {
    en: '{{code}} adds this contact to an investment account. It lasts {{minutes}} minutes. Never share it.',
    th: '{{code}} คือรหัสยืนยันช่องทางติดต่อ ใช้ได้ {{minutes}} นาที ห้ามบอกผู้อื่น',
  },
  unlock: {
    en: '{{code}} unlocks your PIN. It lasts {{minutes}} minutes. Never share it.',
    th: '{{code}} คือรหัสปลดล็อก PIN ใช้ได้ {{minutes}} นาที ห้ามบอกผู้อื่น',
  },
  recovery: {
    en: '{{code}} resets your PIN or password. It lasts {{minutes}} minutes. Never share it.',
    th: '{{code}} คือรหัสตั้ง PIN หรือรหัสผ่านใหม่ ใช้ได้ {{minutes}} นาที ห้ามบอกผู้อื่น',
  },
} satisfies Area;

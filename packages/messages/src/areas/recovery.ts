import type { Area } from '../wording';

export const recovery = {
  title: { en: 'Get back in', th: 'กู้คืนการเข้าใช้งาน' },
  hint: {
    en: 'We check a one-time code and your national ID. Your other devices are then signed out.',
    th: 'เราจะตรวจสอบรหัส OTP และเลขประจำตัวประชาชน จากนั้นอุปกรณ์อื่นจะออกจากระบบ',
  },
  forgot: { en: 'What did you forget?', th: 'รหัสที่ต้องการตั้งใหม่' },
  kind_pin: { en: 'PIN', th: 'PIN' },
  kind_password: { en: 'Password', th: 'รหัสผ่าน' },
  pinTitle: { en: 'Choose a new PIN', th: 'ตั้ง PIN ใหม่' },
  codeTitle: { en: 'Enter your code', th: 'กรอกรหัสยืนยัน' },
  done_pin: { en: 'PIN reset', th: 'ตั้ง PIN ใหม่แล้ว' },
  done_password: { en: 'Password reset', th: 'ตั้งรหัสผ่านใหม่แล้ว' },
} satisfies Area;

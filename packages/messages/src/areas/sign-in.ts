import type { Area } from '../wording';

export const signIn = {
  otherLanguage: { en: 'ไทย', th: 'English' },
  title: { en: 'Welcome', th: 'ยินดีต้อนรับ' },
  subtitle: {
    en: 'Stocks, funds, bonds and digital assets, in one account.',
    th: 'ลงทุนหุ้น กองทุน ตราสารหนี้ และสินทรัพย์ดิจิทัล ทั้งในและต่างประเทศ ครบในบัญชีเดียว',
  },
  login: { en: 'Mobile number or e-mail', th: 'เบอร์มือถือหรืออีเมล' },
  loginHint: {
    en: 'New here? The same step starts your application.',
    th: 'ยังไม่มีบัญชี? กรอกเพื่อเริ่มเปิดบัญชีได้เลย',
  },
  password: { en: 'Password', th: 'รหัสผ่าน' },
  forgot: { en: 'Forgot your password?', th: 'ลืมรหัสผ่าน?' },
  sendCode: { en: 'Send me a code', th: 'รับรหัส OTP' },
  signIn: { en: 'Sign in', th: 'เข้าสู่ระบบ' },
  usePassword: { en: 'Use a password', th: 'เข้าสู่ระบบด้วยรหัสผ่าน' },
  useCode: { en: 'Use a one-time code', th: 'เข้าสู่ระบบด้วยรหัส OTP' },
  codeTitle: { en: 'Enter your code', th: 'ยืนยันตัวตน' },
  demoTitle: { en: 'Try a demo account', th: 'ลองใช้บัญชีทดลอง' },
  demo_funded: { en: 'Demo investor', th: 'ผู้ลงทุนทดลอง' },
  demo_funded_hint: { en: 'Has cash and holdings, ready to trade', th: 'มีเงินสดและพอร์ต พร้อมซื้อขาย' },
  demo_empty: { en: 'Demo newcomer', th: 'ผู้ลงทุนมือใหม่' },
  demo_empty_hint: { en: 'Approved, with nothing invested yet', th: 'อนุมัติแล้ว ยังไม่เริ่มลงทุน' },
  demo_pending: { en: 'Demo applicant', th: 'ผู้สมัครทดลอง' },
  demo_pending_hint: { en: "Waiting for the application's review", th: 'รอผลการตรวจสอบใบสมัคร' },
  needsConnection: { en: 'Signing in needs a connection.', th: 'ต้องเชื่อมต่ออินเทอร์เน็ตเพื่อเข้าสู่ระบบ' },
  openSaved: { en: 'See the saved portfolio', th: 'ดูพอร์ตที่บันทึกไว้' },
  savedTitle: { en: 'Saved portfolio', th: 'พอร์ตที่บันทึกไว้' },
  savedPin: { en: 'Enter your PIN', th: 'กรอก PIN ของคุณ' },
  savedWrongPin: {
    en: 'Wrong PIN. Tries left: {{count}}',
    th: 'PIN ไม่ถูกต้อง ลองได้อีก {{count}} ครั้ง',
  },
  savedClosed: { en: 'Sign in to see your portfolio', th: 'เข้าสู่ระบบเพื่อดูพอร์ตของคุณ' },
  savedReadOnly: {
    en: 'Sign in to trade or to see current values.',
    th: 'เข้าสู่ระบบเพื่อซื้อขายหรือดูมูลค่าล่าสุด',
  },
} satisfies Area;

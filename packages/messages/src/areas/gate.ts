import type { Area } from '../wording';

export const gate = {
  offline: { en: 'You are offline', th: 'ไม่มีการเชื่อมต่อ' },
  offlineAsOf: { en: 'Offline, as of {{time}}', th: 'ออฟไลน์ ข้อมูล ณ {{time}}' },
  offline_why: {
    en: 'Orders and transfers are off until the connection is back.',
    th: 'ส่งคำสั่งและฝากถอนได้อีกครั้งเมื่อกลับมาเชื่อมต่อ',
  },
  suspended: { en: 'Your account is suspended', th: 'บัญชีของคุณถูกระงับชั่วคราว' },
  suspended_why: {
    en: 'You can still see your holdings and cancel orders. Please contact customer service.',
    th: 'คุณยังดูพอร์ตและยกเลิกคำสั่งได้ กรุณาติดต่อฝ่ายบริการลูกค้า',
  },
  rooted: { en: 'Trading is blocked on this phone', th: 'ไม่สามารถซื้อขายบนเครื่องนี้' },
  rooted_why: {
    en: 'It is rooted or jailbroken, so other apps could read or change your orders. Use another phone to trade.',
    th: 'เครื่องนี้ผ่านการรูทหรือเจลเบรก แอปอื่นอาจอ่านหรือแก้ไขคำสั่งของคุณได้ กรุณาซื้อขายจากเครื่องอื่น',
  },
  kyc_draft: { en: 'Finish opening your account', th: 'เปิดบัญชีให้เสร็จสมบูรณ์' },
  kyc_draft_why: { en: 'One application covers every product.', th: 'สมัครครั้งเดียว ลงทุนได้ทุกผลิตภัณฑ์' },
  kyc_pending: { en: 'Your application is pending review', th: 'ใบสมัครอยู่ระหว่างการตรวจสอบ' },
  kyc_pending_why: {
    en: 'You can deposit and trade once it is approved.',
    th: 'ฝากเงินและซื้อขายได้เมื่อได้รับอนุมัติ',
  },
  kyc_rejected: { en: 'Your application needs a correction', th: 'ใบสมัครของคุณต้องแก้ไข' },
  kyc_rejected_why: {
    en: 'Read our note, then send it again.',
    th: 'โปรดอ่านหมายเหตุจากเจ้าหน้าที่ แล้วส่งใบสมัครอีกครั้ง',
  },
  bank_requested: { en: 'Waiting for your bank', th: 'รอธนาคารยืนยัน' },
  bank_requested_why: {
    en: 'You can deposit and trade once it confirms automatic transfers (ATS).',
    th: 'ฝากเงินและซื้อขายได้เมื่อธนาคารอนุมัติการตัดบัญชีอัตโนมัติ (ATS)',
  },
  bank_failed: { en: 'Your bank account is not linked', th: 'ผูกบัญชีธนาคารไม่สำเร็จ' },
  bank_failed_why: {
    en: 'The bank did not accept automatic transfers (ATS).',
    th: 'ธนาคารไม่อนุมัติการตัดบัญชีอัตโนมัติ (ATS)',
  },
  continue: { en: 'Continue the application', th: 'สมัครต่อ' },
  seeStatus: { en: 'See the status', th: 'ดูสถานะ' },
  correct: { en: 'Correct it', th: 'แก้ไขข้อมูล' },
} satisfies Area;

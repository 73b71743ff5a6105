import type { Area } from '../wording';

export const requestRefusals = {
  required: { en: 'Please fill this in.', th: 'กรุณากรอกข้อมูลนี้' },
  invalid_field: { en: 'This value is not valid.', th: 'ข้อมูลนี้ไม่ถูกต้อง' },
  too_long: { en: 'Use at most {{max}} characters.', th: 'กรอกได้ไม่เกิน {{max}} ตัวอักษร' },
  bad_request: { en: 'The request could not be read.', th: 'ระบบอ่านคำขอนี้ไม่ได้' },
  unauthenticated: {
    en: 'Your session has ended. Please sign in again.',
    th: 'เซสชันสิ้นสุดแล้ว กรุณาเข้าสู่ระบบอีกครั้ง',
  },
  not_found: { en: 'We could not find that.', th: 'ไม่พบรายการนี้' },
  too_large: { en: 'That is too large to send.', th: 'ข้อมูลมีขนาดใหญ่เกินกำหนด' },
  rate_limited: {
    en: 'Too many requests. Wait a moment and try again.',
    th: 'ทำรายการถี่เกินไป กรุณารอสักครู่แล้วลองใหม่',
  },
  overloaded: {
    en: 'We are very busy right now. Please try again in a moment.',
    th: 'ขณะนี้มีผู้ใช้งานจำนวนมาก กรุณาลองใหม่ในอีกสักครู่',
  },
  unavailable: {
    en: 'The service is unavailable right now. Please try again shortly.',
    th: 'ระบบไม่พร้อมให้บริการชั่วคราว กรุณาลองใหม่ภายหลัง',
  },
  internal: {
    en: 'Something went wrong on our side. Please try again.',
    th: 'ระบบขัดข้อง กรุณาลองใหม่อีกครั้ง',
  },
  key_reused: {
    en: 'This request was already sent with different details.',
    th: 'คำขอนี้เคยถูกส่งแล้วด้วยรายละเอียดที่ต่างกัน',
  },
  key_voided: {
    en: 'This request was withdrawn and did not go through. Please start again.',
    th: 'คำขอนี้ถูกยกเลิกและไม่ได้ทำรายการ กรุณาทำรายการใหม่',
  },
  clock_backwards: { en: 'The clock only moves forward.', th: 'เลื่อนเวลาได้เฉพาะไปข้างหน้า' },
  timeout: {
    en: 'The server is taking too long to answer.',
    th: 'ระบบตอบกลับช้ากว่าปกติ',
  },
  offline: {
    en: 'We cannot reach the server. Check your connection.',
    th: 'เชื่อมต่อระบบไม่ได้ กรุณาตรวจสอบอินเทอร์เน็ต',
  },
} satisfies Area;

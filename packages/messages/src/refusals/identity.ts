import type { Area } from '../wording';

export const identityRefusals = {
  invalid_code: { en: 'Enter the {{length}}-digit code.', th: 'กรุณากรอกรหัส {{length}} หลัก' },
  wrong_code: { en: 'That code is not right, or it has expired.', th: 'รหัสไม่ถูกต้องหรือหมดอายุแล้ว' },
  code_exhausted: {
    en: 'Too many wrong codes. Ask for a new one.',
    th: 'กรอกรหัสผิดเกินกำหนด กรุณาขอรหัสใหม่',
  },
  too_many_attempts: {
    en: 'Too many attempts. Try again in {{minutes}} min.',
    th: 'ทำรายการเกินจำนวนครั้งที่กำหนด กรุณาลองใหม่ในอีก {{minutes}} นาที',
  },
  code_not_sent: {
    en: 'We could not send the code. Please try again shortly.',
    th: 'ส่งรหัสไม่สำเร็จ กรุณาลองใหม่อีกครั้ง',
  },
  wrong_password: { en: 'Those sign-in details are not right.', th: 'ข้อมูลเข้าสู่ระบบไม่ถูกต้อง' },
  short_password: {
    en: 'Use at least {{min}} characters.',
    th: 'รหัสผ่านต้องมีอย่างน้อย {{min}} ตัวอักษร',
  },
  wrong_recovery: {
    en: 'The code or the national ID is not right.',
    th: 'รหัสยืนยันหรือเลขประจำตัวประชาชนไม่ถูกต้อง',
  },
  account_closing: {
    en: 'This account has been closed and its data is being erased.',
    th: 'บัญชีนี้ปิดแล้วและอยู่ระหว่างลบข้อมูล',
  },

  invalid_pin: { en: 'A PIN has {{length}} digits.', th: 'PIN ต้องเป็นตัวเลข {{length}} หลัก' },
  guessable_pin: {
    en: 'That PIN is too easy to guess. Avoid runs and repeats.',
    th: 'PIN นี้เดาง่ายเกินไป กรุณาเลี่ยงเลขเรียงหรือเลขซ้ำ',
  },
  wrong_pin: {
    en: 'Wrong PIN. Tries left: {{triesLeft}}.',
    th: 'PIN ไม่ถูกต้อง ลองได้อีก {{triesLeft}} ครั้ง',
  },
  pin_locked: {
    en: 'Your PIN is locked after five wrong tries. Verify with a one-time code to unlock it.',
    th: 'PIN ถูกล็อกเนื่องจากกรอกผิด 5 ครั้ง กรุณายืนยันตัวตนด้วยรหัส OTP เพื่อปลดล็อก',
  },
  pin_not_set: { en: 'Set a PIN first.', th: 'กรุณาตั้ง PIN ก่อน' },
  pin_already_set: { en: 'This account already has a PIN.', th: 'บัญชีนี้ตั้ง PIN แล้ว' },
  unknown_device_key: {
    en: 'Biometric confirmation is no longer set up on this phone. Use your PIN.',
    th: 'การยืนยันด้วยไบโอเมตริกบนเครื่องนี้ถูกยกเลิกแล้ว กรุณาใช้ PIN',
  },

  contact_taken: { en: 'Another account already uses this.', th: 'มีบัญชีอื่นใช้ข้อมูลนี้แล้ว' },
  contact_fixed: {
    en: 'This contact can no longer be changed here.',
    th: 'ไม่สามารถเปลี่ยนช่องทางติดต่อนี้ได้ที่นี่',
  },
  disclosure_outdated: {
    en: 'This text has been updated. Please read the new version.',
    th: 'เอกสารนี้มีการปรับปรุง กรุณาอ่านฉบับใหม่',
  },

  application_submitted: {
    en: 'Your application has already been submitted.',
    th: 'คุณส่งใบสมัครแล้ว',
  },
  phone_required: { en: 'Verify your mobile number first.', th: 'กรุณายืนยันเบอร์มือถือก่อน' },
  consent_required: {
    en: 'Accept the terms and the privacy notice to continue.',
    th: 'กรุณายอมรับข้อตกลงและประกาศความเป็นส่วนตัว',
  },
  photo_required: {
    en: 'Add the photo of your ID card and your selfie.',
    th: 'กรุณาเพิ่มรูปบัตรประชาชนและรูปถ่ายใบหน้า',
  },
  answers_required: { en: 'Answer all ten questions.', th: 'กรุณาตอบคำถามให้ครบทั้ง 10 ข้อ' },
  under_age: {
    en: 'You must be at least {{age}} to open an account.',
    th: 'ผู้เปิดบัญชีต้องมีอายุ {{age}} ปีขึ้นไป',
  },
  national_id_taken: {
    en: 'This national ID already has an account. Sign in to it, or contact us.',
    th: 'เลขประจำตัวประชาชนนี้มีบัญชีอยู่แล้ว กรุณาเข้าสู่ระบบด้วยบัญชีเดิมหรือติดต่อเรา',
  },
  not_an_image: { en: 'Use a JPEG, PNG or WebP photo.', th: 'กรุณาใช้รูปภาพชนิด JPEG, PNG หรือ WebP' },
  account_not_open: {
    en: 'This is available once your account is approved.',
    th: 'ทำรายการนี้ได้หลังบัญชีได้รับอนุมัติ',
  },
  change_under_review: {
    en: 'Your earlier request is still being reviewed.',
    th: 'คำขอก่อนหน้ายังอยู่ระหว่างตรวจสอบ',
  },
  mandate_not_failed: {
    en: 'There is no failed bank link to retry.',
    th: 'ไม่มีรายการผูกบัญชีที่ต้องทำใหม่',
  },
  case_decided: {
    en: 'Another reviewer has already decided this case.',
    th: 'รายการนี้ได้รับการพิจารณาโดยเจ้าหน้าที่ท่านอื่นแล้ว',
  },
  deletion_blocked: {
    en: 'Settle everything on the closing checklist first.',
    th: 'กรุณาดำเนินการตามรายการก่อนปิดบัญชีให้ครบ',
  },
} satisfies Area;

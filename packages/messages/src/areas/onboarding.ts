import type { Area } from '../wording';

export const onboarding = {
  title: { en: 'Open your account', th: 'เปิดบัญชีลงทุน' },
  stepCount: { en: 'Step {{number}} of {{count}}', th: 'ขั้นที่ {{number}} จาก {{count}}' },
  leave: { en: 'Save and leave', th: 'บันทึกและออก' },
  notSaved: { en: 'Your latest changes are not saved yet', th: 'ยังไม่ได้บันทึกการแก้ไขล่าสุด' },

  detailsTitle: { en: 'About you', th: 'ข้อมูลส่วนตัว' },
  detailsHint: {
    en: 'As printed on your ID card. One account covers every product.',
    th: 'กรอกตามบัตรประชาชน สมัครครั้งเดียวลงทุนได้ทุกผลิตภัณฑ์',
  },
  firstName: { en: 'First name', th: 'ชื่อ' },
  lastName: { en: 'Last name', th: 'นามสกุล' },
  birthDate: { en: 'Date of birth', th: 'วันเกิด' },
  birthDateHint: {
    en: 'Day, month, year: 29/02/2000 or 29/02/2543',
    th: 'วัน เดือน ปี เช่น 29/02/2543',
  },
  address: { en: 'Address', th: 'ที่อยู่ปัจจุบัน' },
  verified: { en: 'Verified', th: 'ยืนยันแล้ว' },
  add_phone: { en: 'Verify your mobile number', th: 'ยืนยันเบอร์มือถือ' },
  add_email: { en: 'Add an e-mail (optional)', th: 'เพิ่มอีเมล (ไม่บังคับ)' },
  consent: {
    en: 'I accept the account terms and the privacy notice',
    th: 'ฉันยอมรับข้อตกลงการใช้บัญชีและประกาศความเป็นส่วนตัว',
  },
  readConsent: { en: 'Read the terms and privacy notice', th: 'อ่านข้อตกลงและประกาศความเป็นส่วนตัว' },
  consentTitle: { en: 'Before you apply', th: 'ก่อนสมัคร' },
  checkFields: { en: 'Some details need another look.', th: 'กรุณาตรวจสอบข้อมูลอีกครั้ง' },

  photosTitle: { en: 'Show us it is you', th: 'ยืนยันตัวตน' },
  photosHint: {
    en: 'Your photos are encrypted, and only our reviewers see them.',
    th: 'รูปถ่ายจะถูกเข้ารหัสและเห็นได้เฉพาะเจ้าหน้าที่ตรวจสอบ',
  },
  idCard: { en: 'Front of your ID card', th: 'ด้านหน้าบัตรประชาชน' },
  idCardHint: { en: 'All four corners in view, with no glare', th: 'เห็นบัตรครบทั้งสี่มุม ไม่มีแสงสะท้อน' },
  selfie: { en: 'Selfie', th: 'รูปถ่ายใบหน้า' },
  selfieHint: { en: 'Face the camera, with no hat or mask', th: 'มองตรง ไม่สวมหมวกหรือหน้ากาก' },
  takePhoto: { en: 'Take photo', th: 'ถ่ายรูป' },
  retakePhoto: { en: 'Retake', th: 'ถ่ายใหม่' },
  fromGallery: { en: 'Choose from gallery', th: 'เลือกจากคลังภาพ' },
  noCamera: {
    en: 'We cannot use the camera. Choose your photos from the gallery instead.',
    th: 'ใช้กล้องไม่ได้ กรุณาเลือกรูปจากคลังภาพแทน',
  },
  shotMissed: { en: 'That photo did not come out. Try again.', th: 'ถ่ายรูปไม่สำเร็จ กรุณาลองอีกครั้ง' },
  shutter: { en: 'Capture', th: 'ถ่ายภาพ' },

  bankTitle: { en: 'Link your bank', th: 'ผูกบัญชีธนาคาร' },
  bankHint: {
    en: 'Deposits come from this account and withdrawals return to it, by automatic transfer (ATS), only when you ask.',
    th: 'ใช้ฝากและถอนเงินผ่านระบบตัดบัญชีอัตโนมัติ (ATS) เฉพาะเมื่อคุณทำรายการเท่านั้น',
  },

  pinTitle: { en: 'Set your PIN', th: 'ตั้ง PIN' },
  pinHint: { en: 'It confirms every order and transfer.', th: 'ใช้ยืนยันทุกคำสั่งซื้อขายและการโอนเงิน' },

  reviewTitle: { en: 'Check and submit', th: 'ตรวจสอบและส่งใบสมัคร' },
  reviewHint: {
    en: 'You cannot edit your application while we review it.',
    th: 'คุณจะแก้ไขใบสมัครไม่ได้ระหว่างการตรวจสอบ',
  },
  name: { en: 'Name', th: 'ชื่อ-นามสกุล' },
  photos: { en: 'Photos', th: 'รูปถ่าย' },
  photoAdded: { en: 'Added', th: 'เพิ่มแล้ว' },
  missing: { en: 'Missing', th: 'ยังไม่มี' },
  riskProfile: { en: 'Risk profile', th: 'ผลประเมินความเสี่ยง' },
  bankAccount: { en: 'Bank account', th: 'บัญชีธนาคาร' },
  submit: { en: 'Submit application', th: 'ส่งใบสมัคร' },

  pendingTitle: { en: 'We are checking your details', th: 'กำลังตรวจสอบข้อมูลของคุณ' },
  pendingMessage: {
    en: 'This page updates by itself. Meanwhile, you can look around.',
    th: 'หน้านี้จะอัปเดตเองเมื่อทราบผล ระหว่างนี้คุณดูข้อมูลการลงทุนได้',
  },
  rejectedTitle: { en: 'Your application needs a correction', th: 'ใบสมัครต้องแก้ไข' },
  rejectedMessage: {
    en: 'Everything you entered is saved. Correct it and submit again.',
    th: 'ข้อมูลที่กรอกไว้ยังอยู่ครบ แก้ไขแล้วส่งใหม่ได้เลย',
  },
  linkingTitle: { en: 'Linking your bank', th: 'กำลังผูกบัญชีธนาคาร' },
  linkingMessage: {
    en: 'You are approved. You can invest once your bank confirms.',
    th: 'บัญชีได้รับอนุมัติแล้ว เริ่มลงทุนได้เมื่อธนาคารยืนยัน',
  },
  unlinkedTitle: { en: 'Your bank is not linked yet', th: 'ยังผูกบัญชีธนาคารไม่สำเร็จ' },
  unlinkedMessage: {
    en: 'You are approved. Try the link again, or use another account.',
    th: 'บัญชีได้รับอนุมัติแล้ว ลองผูกอีกครั้งหรือเปลี่ยนไปใช้บัญชีอื่น',
  },
  readyTitle: { en: 'Your account is open', th: 'เปิดบัญชีสำเร็จ' },
  readyMessage: {
    en: 'Add money from your bank to make your first investment.',
    th: 'ฝากเงินจากบัญชีธนาคารเพื่อเริ่มลงทุนครั้งแรก',
  },
  stageSubmitted: { en: 'Application sent', th: 'ส่งใบสมัคร' },
  stageReview: { en: 'Identity check', th: 'ตรวจสอบตัวตน' },
  stageBank: { en: 'Bank link', th: 'ผูกบัญชีธนาคาร' },
  progress_done: { en: 'Done', th: 'เรียบร้อย' },
  progress_working: { en: 'In progress', th: 'กำลังดำเนินการ' },
  progress_failed: { en: 'Needs you', th: 'ต้องแก้ไข' },
  progress_waiting: { en: 'Next', th: 'ขั้นถัดไป' },
  correct: { en: 'Correct my application', th: 'แก้ไขใบสมัคร' },
  otherAccount: { en: 'Use another account', th: 'ใช้บัญชีอื่น' },
  fund: { en: 'Fund account', th: 'ฝากเงิน' },
  lookAround: { en: 'Look around', th: 'ดูข้อมูลการลงทุน' },

  sandboxDetails: {
    en: 'This is a sandbox. Use made-up details and any photo.',
    th: 'นี่คือระบบทดลอง กรุณาใช้ข้อมูลสมมติและรูปใดก็ได้',
  },
  useMadeUpId: { en: 'Fill in a made-up ID', th: 'ใส่เลขประจำตัวสมมติ' },
  sandboxReview: {
    en: "In the sandbox you are the reviewer too: decide this case at the server's /staff page.",
    th: 'ในระบบทดลอง คุณอนุมัติใบสมัครเองได้ที่หน้า /staff ของเซิร์ฟเวอร์',
  },
} satisfies Area;

import type { Area } from '../wording';

export const navigation = {
  home: { en: 'Home', th: 'หน้าหลัก' },
  explore: { en: 'Explore', th: 'สำรวจ' },
  plans: { en: 'Plans', th: 'แผนลงทุน' },
  orders: { en: 'Orders', th: 'คำสั่ง' },
  cash: { en: 'Cash', th: 'เงินสด' },
  insights: { en: 'Insights', th: 'บทวิเคราะห์' },
  notifications: { en: 'Notifications', th: 'การแจ้งเตือน' },
  notificationsUnread: {
    en: 'Notifications, {{count}} unread',
    th: 'การแจ้งเตือน ยังไม่อ่าน {{count}} รายการ',
  },
  profile: { en: 'Profile', th: 'โปรไฟล์' },
  sections: { en: 'Main sections', th: 'เมนูหลัก' },
  openMenu: { en: 'Open the menu', th: 'เปิดเมนู' },
  closeMenu: { en: 'Close the menu', th: 'ปิดเมนู' },
  newInvestor: { en: 'New investor', th: 'ผู้ลงทุนใหม่' },
  riskLevel: { en: 'Risk level {{level}} of 5', th: 'รับความเสี่ยงได้ระดับ {{level}} จาก 5' },
  version: { en: 'Version {{version}}', th: 'เวอร์ชัน {{version}}' },
} satisfies Area;

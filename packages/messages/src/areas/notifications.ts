import type { Area } from '../wording';

export const notifications = {
  settings: { en: 'Notification settings', th: 'ตั้งค่าการแจ้งเตือน' },
  alerts: { en: 'Price alerts', th: 'แจ้งเตือนราคา' },
  unread: { en: '{{count}} unread', th: 'ยังไม่อ่าน {{count}} รายการ' },
  unreadOne: { en: 'Unread', th: 'ยังไม่อ่าน' },
  markAllRead: { en: 'Mark all read', th: 'อ่านทั้งหมดแล้ว' },
  empty: { en: 'No notifications yet', th: 'ยังไม่มีการแจ้งเตือน' },
  emptyHint: {
    en: 'Order results, price alerts and insights arrive here.',
    th: 'ผลคำสั่งซื้อขาย แจ้งเตือนราคา และบทวิเคราะห์จะแสดงที่นี่',
  },
  findInstrument: { en: 'Find an investment', th: 'ค้นหาสินทรัพย์' },
  type_alert: { en: 'Price alerts', th: 'แจ้งเตือนราคา' },
  type_alert_hint: { en: 'When a price reaches the level you set', th: 'เมื่อราคาถึงระดับที่คุณตั้งไว้' },
  type_fill: { en: 'Order results', th: 'ผลคำสั่งซื้อขาย' },
  type_fill_hint: {
    en: 'When an order is filled, cancelled or rejected',
    th: 'เมื่อคำสั่งจับคู่ ถูกยกเลิก หรือถูกปฏิเสธ',
  },
  type_insight: { en: 'Insights', th: 'บทวิเคราะห์' },
  type_insight_hint: {
    en: 'New articles on what you hold or watch',
    th: 'บทความใหม่เกี่ยวกับสินทรัพย์ที่ถือหรือติดตาม',
  },
  type_rebalance: { en: 'Plans', th: 'แผนลงทุน' },
  type_rebalance_hint: {
    en: 'Rebalancing and monthly contributions',
    th: 'การปรับสมดุลพอร์ตและการลงทุนรายเดือน',
  },
  whileClosed: {
    en: 'Notifications appear while the app is open. Any that come while it is closed wait in the inbox.',
    th: 'การแจ้งเตือนจะแสดงขณะเปิดแอป รายการที่เข้ามาระหว่างปิดแอปจะรออยู่ในกล่องข้อความ',
  },
  alert_above: { en: 'At or above {{price}}', th: 'ตั้งแต่ {{price}} ขึ้นไป' },
  alert_below: { en: 'At or below {{price}}', th: 'ตั้งแต่ {{price}} ลงมา' },
  alertActive: { en: 'Active', th: 'รอแจ้งเตือน' },
  alertInactive: { en: 'Inactive', th: 'แจ้งแล้ว' },
  alertFired: { en: 'Reached {{time}}', th: 'ถึงราคาเมื่อ {{time}}' },
  removeAlert: {
    en: 'Remove the alert for {{symbol}}: {{condition}}',
    th: 'ลบการแจ้งเตือน {{symbol}} {{condition}}',
  },
  noAlerts: { en: 'No price alerts', th: 'ยังไม่ได้ตั้งแจ้งเตือนราคา' },
  noAlertsHint: {
    en: 'Open an investment and tap the bell to hear when it reaches your price.',
    th: 'เปิดหน้าสินทรัพย์แล้วแตะรูปกระดิ่ง เพื่อรับแจ้งเมื่อถึงราคาที่ต้องการ',
  },
} satisfies Area;

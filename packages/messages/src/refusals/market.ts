import type { Area } from '../wording';

export const marketRefusals = {
  unknown_instrument: { en: 'We do not offer that instrument.', th: 'ไม่พบหลักทรัพย์หรือสินทรัพย์นี้' },
  no_market_data: {
    en: 'There is no market data for this instrument yet.',
    th: 'ยังไม่มีข้อมูลการซื้อขายของรายการนี้',
  },
  market_data_unavailable: {
    en: 'Market data is unavailable right now. Please try again shortly.',
    th: 'ข้อมูลตลาดไม่พร้อมใช้งานชั่วคราว กรุณาลองใหม่ภายหลัง',
  },
  no_analysis: {
    en: 'There is no analysis of this instrument.',
    th: 'ยังไม่มีบทวิเคราะห์ของหลักทรัพย์นี้',
  },
  analytics_unavailable: {
    en: 'Analysis is unavailable right now. You can still trade as usual.',
    th: 'ข้อมูลวิเคราะห์ไม่พร้อมใช้งานชั่วคราว คุณยังซื้อขายได้ตามปกติ',
  },
  watchlist_full: {
    en: 'Your watchlist is full at {{max}} items. Remove one to add another.',
    th: 'รายการติดตามครบ {{max}} รายการแล้ว กรุณาลบบางรายการก่อนเพิ่มใหม่',
  },
  too_many_alerts: {
    en: 'You have {{max}} active alerts, the most allowed. Remove one to set another.',
    th: 'ตั้งการแจ้งเตือนราคาครบ {{max}} รายการแล้ว กรุณาลบบางรายการก่อนตั้งใหม่',
  },
} satisfies Area;

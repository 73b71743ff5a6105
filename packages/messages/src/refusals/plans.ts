import type { Area } from '../wording';

export const plansRefusals = {
  plan_choice_required: {
    en: 'Choose either a model or a theme.',
    th: 'กรุณาเลือกพอร์ตต้นแบบหรือธีมอย่างใดอย่างหนึ่ง',
  },
  unknown_plan: { en: 'This model or theme is not on offer.', th: 'ไม่พบพอร์ตต้นแบบหรือธีมนี้' },
  plan_unavailable: {
    en: 'One of this plan’s funds cannot be bought at the moment.',
    th: 'ขณะนี้มีกองทุนในแผนที่ยังซื้อไม่ได้',
  },
  plan_closed: { en: 'This plan is closed or closing.', th: 'แผนนี้ปิดแล้วหรืออยู่ระหว่างปิด' },
  too_many_plans: {
    en: 'You can run up to {{max}} plans at once. Close one to start another.',
    th: 'เปิดได้พร้อมกันไม่เกิน {{max}} แผน กรุณาปิดแผนเดิมก่อนเริ่มแผนใหม่',
  },
} satisfies Area;

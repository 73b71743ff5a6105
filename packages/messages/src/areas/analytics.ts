import type { Area } from '../wording';

export const analytics = {
  title: { en: 'Analysis', th: 'บทวิเคราะห์' },
  pe: { en: 'P/E', th: 'P/E (เท่า)' },
  pbv: { en: 'P/BV', th: 'P/BV (เท่า)' },
  yield: { en: 'Dividend yield', th: 'อัตราปันผล' },
  smallPrint: {
    en: 'As of {{date}}. For information only; it is not investment advice.',
    th: 'ข้อมูล ณ {{date}} ใช้ประกอบการตัดสินใจเท่านั้น ไม่ใช่คำแนะนำการลงทุน',
  },
  notCovered: {
    en: 'The analytics service does not cover this stock.',
    th: 'ยังไม่มีบทวิเคราะห์สำหรับหุ้นนี้',
  },
  down: {
    en: 'Analysis is unavailable right now. You can still trade.',
    th: 'บทวิเคราะห์ไม่พร้อมให้บริการชั่วคราว คุณยังซื้อขายได้ตามปกติ',
  },
} satisfies Area;

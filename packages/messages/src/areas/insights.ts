import type { Area } from '../wording';

export const insights = {
  title: { en: 'Insights', th: 'บทวิเคราะห์' },
  filter: { en: 'Kind of insight', th: 'ประเภทเนื้อหา' },
  all: { en: 'All', th: 'ทั้งหมด' },
  articles: { en: 'Articles', th: 'บทวิเคราะห์' },
  themes: { en: 'Themes', th: 'ธีมการลงทุน' },
  article: { en: 'Article', th: 'บทวิเคราะห์' },
  theme: { en: 'Theme', th: 'ธีมการลงทุน' },
  sample: { en: 'Sample', th: 'ตัวอย่าง' },
  sampleNote: {
    en: 'This is a sample written for the sandbox. It is not advice.',
    th: 'เนื้อหานี้เป็นตัวอย่างสำหรับระบบทดลอง ไม่ใช่คำแนะนำการลงทุน',
  },
  riskNote: {
    en: 'Investing carries risk. Study the information before you decide.',
    th: 'การลงทุนมีความเสี่ยง ผู้ลงทุนควรศึกษาข้อมูลก่อนตัดสินใจลงทุน',
  },
  emptyTitle: { en: 'Nothing published yet', th: 'ยังไม่มีเนื้อหา' },
  emptyMessage: {
    en: 'New articles and themes will appear here.',
    th: 'บทวิเคราะห์และธีมการลงทุนใหม่จะแสดงที่นี่',
  },
  explore: { en: 'Explore investments', th: 'สำรวจการลงทุน' },
  related: { en: 'In this article', th: 'หลักทรัพย์ที่เกี่ยวข้อง' },
  themeFunds: { en: 'Funds, in equal weights', th: 'กองทุนในธีม (สัดส่วนเท่ากัน)' },
  startPlan: { en: 'Start as a plan', th: 'เริ่มลงทุนตามธีมนี้' },
  themeClosed: { en: 'Not open to new plans now', th: 'ขณะนี้ไม่เปิดรับแผนใหม่' },
  goneTitle: { en: 'This is no longer published', th: 'เนื้อหานี้ถูกถอนแล้ว' },
  goneMessage: {
    en: 'It was withdrawn. The latest pieces are in Insights.',
    th: 'อ่านเนื้อหาล่าสุดได้ที่หน้าบทวิเคราะห์',
  },
  seeAll: { en: 'See all insights', th: 'ดูบทวิเคราะห์ทั้งหมด' },
  notice_article: { en: 'New insight', th: 'บทวิเคราะห์ใหม่' },
  notice_theme: { en: 'New investment theme', th: 'ธีมการลงทุนใหม่' },
} satisfies Area;

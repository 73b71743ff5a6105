import type { Area } from '../wording';

export const contentRefusals = {
  markdown_html: {
    en: 'The paragraph at line {{line}} has HTML. Use Markdown only.',
    th: 'ย่อหน้าที่บรรทัด {{line}} มี HTML กรุณาใช้ Markdown เท่านั้น',
  },
  markdown_link: {
    en: 'A link in the paragraph at line {{line}} must begin with https://, http:// or mailto:.',
    th: 'ลิงก์ในย่อหน้าที่บรรทัด {{line}} ต้องขึ้นต้นด้วย https://, http:// หรือ mailto:',
  },
  markdown_image: {
    en: 'The paragraph at line {{line}} has an image, which the app does not show.',
    th: 'ย่อหน้าที่บรรทัด {{line}} มีรูปภาพ ซึ่งแอปไม่รองรับ',
  },
  markdown_too_deep: {
    en: 'The lists or quotes at line {{line}} are nested too deeply.',
    th: 'รายการหรือข้อความอ้างอิงที่บรรทัด {{line}} ซ้อนกันหลายชั้นเกินไป',
  },
  theme_without_funds: {
    en: 'Link at least one fund, so that the theme can be bought.',
    th: 'ระบุกองทุนอย่างน้อย 1 กองทุน เพื่อให้ลงทุนตามธีมได้',
  },
  theme_fund_unsuitable: {
    en: '{{symbol}} cannot be in a theme. A plan buys only baht funds that are not tax-saving.',
    th: 'ใส่ {{symbol}} ในธีมไม่ได้ แผนลงทุนซื้อได้เฉพาะกองทุนสกุลเงินบาทที่ไม่ใช่กองทุนลดหย่อนภาษี',
  },
  theme_fund_closed: {
    en: '{{symbol}} cannot be bought now: it is closed to buys or has no risk level.',
    th: 'ขณะนี้ซื้อ {{symbol}} ไม่ได้ เนื่องจากปิดรับคำสั่งซื้อหรือยังไม่มีระดับความเสี่ยง',
  },
  insight_changed: {
    en: 'A colleague has changed this piece. Copy your text, then discard your changes to see theirs.',
    th: 'มีผู้อื่นแก้ไขเนื้อหานี้แล้ว กรุณาคัดลอกข้อความของคุณไว้ แล้วละทิ้งการแก้ไขเพื่อดูฉบับล่าสุด',
  },
  insight_kind_fixed: {
    en: 'The kind cannot change once a piece has been published.',
    th: 'เปลี่ยนประเภทไม่ได้หลังจากเผยแพร่แล้ว',
  },
  insight_not_published: { en: 'This piece is not published.', th: 'เนื้อหานี้ไม่ได้เผยแพร่อยู่' },
} satisfies Area;

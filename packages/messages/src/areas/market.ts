import type { Area } from '../wording';

export const market = {
  alertAbove: { en: '{{symbol}} is at or above {{target}}', th: '{{symbol}} ขึ้นถึง {{target}} แล้ว' },
  alertBelow: { en: '{{symbol}} is at or below {{target}}', th: '{{symbol}} ลงถึง {{target}} แล้ว' },
  alertFired: {
    en: 'It reached {{price}} at {{time}}. This alert is now off.',
    th: 'ราคาแตะ {{price}} เมื่อเวลา {{time}} น. การแจ้งเตือนนี้ปิดแล้ว',
  },
} satisfies Area;

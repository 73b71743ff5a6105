import type { Area } from '../wording';

/** The notifications that orders send. */
export const orderNotices = {
  buy: { en: 'Buy {{symbol}}', th: 'ซื้อ {{symbol}}' },
  sell: { en: 'Sell {{symbol}}', th: 'ขาย {{symbol}}' },
  filled: { en: '{{order}}: filled', th: '{{order}}: สำเร็จ' },
  partly: { en: '{{order}}: partly filled', th: '{{order}}: จับคู่บางส่วน' },
  cancelled: { en: '{{order}}: cancelled', th: '{{order}}: ยกเลิกแล้ว' },
  rejected: { en: '{{order}}: rejected', th: '{{order}}: ถูกปฏิเสธ' },
  late: { en: '{{order}}: a late fill was booked', th: '{{order}}: มีการจับคู่ที่แจ้งภายหลัง' },
} satisfies Area;

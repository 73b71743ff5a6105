import type { Area } from '../wording';

export const terms = {
  class_th_stock: { en: 'Thai stocks', th: 'หุ้นไทย' },
  class_us_stock: { en: 'US stocks', th: 'หุ้นสหรัฐฯ' },
  class_hk_stock: { en: 'Hong Kong stocks', th: 'หุ้นฮ่องกง' },
  class_crypto: { en: 'Digital assets', th: 'สินทรัพย์ดิจิทัล' },
  class_fund: { en: 'Funds', th: 'กองทุนรวม' },
  class_tax_fund: { en: 'Tax-saving funds', th: 'กองทุนลดหย่อนภาษี' },
  class_offshore_fund: { en: 'Offshore funds', th: 'กองทุนต่างประเทศ' },
  class_bond: { en: 'Bonds', th: 'ตราสารหนี้' },
  risk: { en: 'Risk {{level}}', th: 'ความเสี่ยง {{level}}' },
  riskUnrated: { en: 'Risk not rated', th: 'ยังไม่ระบุความเสี่ยง' },
  delayed: { en: 'Delayed', th: 'ล่าช้า' },
} satisfies Area;

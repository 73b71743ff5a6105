export const SECTORS = {
  energy: { sector: 'Energy and utilities', sectorTh: 'พลังงานและสาธารณูปโภค' },
  banking: { sector: 'Banking', sectorTh: 'ธนาคาร' },
  finance: { sector: 'Finance and insurance', sectorTh: 'การเงินและประกัน' },
  commerce: { sector: 'Commerce', sectorTh: 'พาณิชย์' },
  transport: { sector: 'Transport and logistics', sectorTh: 'ขนส่งและโลจิสติกส์' },
  technology: { sector: 'Technology and telecoms', sectorTh: 'เทคโนโลยีและการสื่อสาร' },
  electronics: { sector: 'Electronic components', sectorTh: 'ชิ้นส่วนอิเล็กทรอนิกส์' },
  health: { sector: 'Health care', sectorTh: 'การแพทย์' },
  food: { sector: 'Food and agriculture', sectorTh: 'อาหารและการเกษตร' },
  property: { sector: 'Property and construction', sectorTh: 'อสังหาริมทรัพย์และก่อสร้าง' },
  materials: { sector: 'Materials and industry', sectorTh: 'วัสดุและอุตสาหกรรม' },
  leisure: { sector: 'Tourism and media', sectorTh: 'การท่องเที่ยวและสื่อ' },
} as const;

export type Sector = keyof typeof SECTORS;

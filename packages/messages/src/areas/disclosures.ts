import type { Area } from '../wording';

export const disclosures = {
  title: { en: 'Disclosures and terms', th: 'การเปิดเผยข้อมูลและข้อตกลง' },
  acceptedOn: { en: 'Accepted on {{date}}', th: 'รับทราบเมื่อ {{date}}' },
  notAccepted: { en: 'Not yet accepted', th: 'ยังไม่ได้รับทราบ' },
  licences: { en: 'Licences', th: 'ใบอนุญาต' },
  noLicences: {
    en: 'The operator of this service has published no licence details.',
    th: 'ผู้ให้บริการยังไม่ได้เผยแพร่ข้อมูลใบอนุญาต',
  },
} satisfies Area;

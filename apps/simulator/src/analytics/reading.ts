interface Figures {
  pe: number | null;
  dividendYield: number;
}

const MARKET_PE = { low: 11, high: 22 };
const HIGH_YIELD_PERCENT = 4.5;

function onEarnings(pe: number | null) {
  if (pe === null) {
    return { en: 'The company made a loss over the past year.', th: 'บริษัทขาดทุนในรอบปีที่ผ่านมา' };
  }
  if (pe < MARKET_PE.low) {
    return { en: 'Priced below the market on earnings.', th: 'ราคาต่อกำไรต่ำกว่าค่าเฉลี่ยของตลาด' };
  }
  return pe > MARKET_PE.high
    ? { en: 'Priced above the market on earnings.', th: 'ราคาต่อกำไรสูงกว่าค่าเฉลี่ยของตลาด' }
    : { en: 'Priced in line with the market.', th: 'ราคาต่อกำไรใกล้เคียงค่าเฉลี่ยของตลาด' };
}

function onDividends(dividendYield: number) {
  if (dividendYield === 0) return { en: 'It pays no dividend.', th: 'และไม่มีการจ่ายเงินปันผล' };
  return dividendYield >= HIGH_YIELD_PERCENT
    ? { en: 'Its dividend yield is high.', th: 'และให้อัตราเงินปันผลตอบแทนสูง' }
    : { en: 'Its dividend yield is modest.', th: 'และให้อัตราเงินปันผลตอบแทนไม่สูงนัก' };
}

export function readingOf({ pe, dividendYield }: Figures) {
  const parts = [
    onEarnings(pe),
    onDividends(dividendYield),
    { en: '(Simulated figures.)', th: '(ข้อมูลจำลอง)' },
  ];
  return { en: parts.map(({ en }) => en).join(' '), th: parts.map(({ th }) => th).join(' ') };
}

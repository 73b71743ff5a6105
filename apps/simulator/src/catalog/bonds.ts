import { BUDDHIST_ERA_OFFSET, dec } from '@sft/domain';
import { drawFor } from './draw';
import { type SimulatedListing, simulatedListing } from './listing';
import { PLACE_NAMES } from './place-names';

const GOVERNMENT_MATURITIES = [2029, 2030, 2031, 2032, 2034, 2036, 2041, 2046];

interface Issue {
  prefix: string;
  issuer: string;
  issuerTh: string;
  year: number;
  riskLevel: number;
  lowestCouponPercent: number;
}

function bond(seed: number, issue: Issue): SimulatedListing {
  const { prefix, issuer, issuerTh, year, riskLevel, lowestCouponPercent } = issue;
  const symbol = `${prefix}${year % 100}6A`;
  const draw = drawFor(`${seed}/${symbol}`);
  const couponPercent = (lowestCouponPercent + draw.between('coupon', 0, 1.2)).toFixed(2);
  return simulatedListing({
    assetClass: 'bond',
    symbol,
    name: `${issuer} ${couponPercent}% ${year}`,
    nameTh: `${issuerTh} ${couponPercent}% ครบกำหนดปี ${year + BUDDHIST_ERA_OFFSET}`,
    riskLevel,
    couponRate: dec(couponPercent).div('100').toString(),
    couponsPerYear: 2,
    maturity: `${year}-06-17`,
    price: draw.between('price', 975, 1045).toFixed(2),
  });
}

export function bonds(seed: number): SimulatedListing[] {
  const government = GOVERNMENT_MATURITIES.map((year) => ({
    prefix: 'GOV',
    issuer: 'Sample Government Bond',
    issuerTh: 'พันธบัตรรัฐบาลตัวอย่าง',
    year,
    riskLevel: 3,
    lowestCouponPercent: 1.6,
  }));
  const corporate = PLACE_NAMES.map(([code, place, placeTh], index) => ({
    prefix: `${code}PW`,
    issuer: `${place} Power Debenture`,
    issuerTh: `หุ้นกู้${placeTh} เพาเวอร์`,
    year: 2029 + (index % 6),
    riskLevel: 4 + (index % 2),
    lowestCouponPercent: 2.8 + (index % 2),
  }));
  return [...government, ...corporate].map((issue) => bond(seed, issue));
}

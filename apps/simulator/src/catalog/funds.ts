import type { Listing, TaxType } from '@sft/contract';
import { drawFor } from './draw';
import { STRATEGIES, type Strategy } from './fund-strategies';
import { type SimulatedListing, simulatedListing } from './listing';
import { type Name, PLACE_NAMES } from './place-names';

const THAI_HOUSES = PLACE_NAMES.slice(0, 21);
const TAX_FUND_HOUSES = THAI_HOUSES.slice(0, 18);
const GLOBAL_HOUSES: Name[] = [
  ['ALP', 'Alpine', 'อัลไพน์'],
  ['BAL', 'Baltic', 'บอลติก'],
  ['COR', 'Coral Sea', 'คอรัลซี'],
];

const FUND_COUNT = 1800;
const SHARE_CLASSES: Name[] = [
  ['A', 'Accumulation', 'ชนิดสะสมมูลค่า'],
  ['D', 'Dividend', 'ชนิดจ่ายเงินปันผล'],
  ['E', 'Online', 'ชนิดช่องทางอิเล็กทรอนิกส์'],
];

const TAX_LINES: [type: TaxType, th: string, strategies: string[]][] = [
  ['RMF', 'เพื่อการเลี้ยงชีพ', ['CASH', 'GOV', 'FIX', 'MIX', 'SET50', 'WORLD', 'TECH', 'GOLD']],
  ['SSF', 'เพื่อการออม', ['FIX', 'SET50', 'WORLD']],
  ['ThaiESG', 'ไทยเพื่อความยั่งยืน', ['GOV', 'MIX', 'DIV']],
];

const OFFSHORE_STRATEGIES = ['GBOND', 'INCOME', 'WORLD', 'TECH', 'HEALTH', 'US', 'ASIA', 'EM'];

const strategiesNamed = (codes: string[]) => STRATEGIES.filter(([code]) => codes.includes(code));

function thaiFund(
  seed: number,
  [houseCode, house, houseTh]: Name,
  [code, strategy, strategyTh, riskLevel]: Strategy,
  [classCode, shareClass, shareClassTh]: Name,
  fields: Partial<Listing> = {},
): SimulatedListing {
  const symbol = `${houseCode}-${code}-${classCode}`;
  const draw = drawFor(`${seed}/${symbol}`);
  // The online class has no front fee and almost no minimum, which also suits robo plans.
  const online = classCode === 'E';
  const charged = !online && riskLevel >= 5 && !fields.taxType;
  return simulatedListing({
    assetClass: 'fund',
    symbol,
    name: `${house} ${strategy} Fund (${shareClass})`,
    nameTh: `กองทุนเปิด${houseTh} ${strategyTh} ${shareClassTh}`,
    fundHouse: `${house} Asset Management`,
    fundHouseTh: `บลจ. ${houseTh}`,
    riskLevel,
    minAmount: online ? '1' : draw.oneOf('minimum', ['100', '500', '1000']),
    feeRate: charged ? draw.oneOf('fee', ['0.005', '0.01', '0.015']) : '0',
    cutOff: online ? '15:30' : draw.oneOf('cut-off', ['15:30', '15:30', '15:00', '14:00']),
    settlementDays: riskLevel <= 2 ? 1 : riskLevel <= 4 ? 2 : 3,
    price: draw.between('nav', 9.5, 10 + riskLevel * 3).toFixed(4),
    ...fields,
  });
}

/** 1,800 funds from 21 houses that do not exist. */
export function mutualFunds(seed: number): SimulatedListing[] {
  return STRATEGIES.flatMap((strategy) =>
    SHARE_CLASSES.flatMap((shareClass) =>
      THAI_HOUSES.map((house) => thaiFund(seed, house, strategy, shareClass)),
    ),
  )
    .slice(0, FUND_COUNT)
    .sort((a, b) => (a.symbol < b.symbol ? -1 : 1));
}

export function taxFunds(seed: number): SimulatedListing[] {
  return TAX_FUND_HOUSES.flatMap((house) =>
    TAX_LINES.flatMap(([taxType, typeTh, codes]) =>
      strategiesNamed(codes).map((strategy) =>
        thaiFund(seed, house, strategy, [taxType.toUpperCase(), taxType, typeTh], {
          assetClass: 'tax_fund',
          taxType,
        }),
      ),
    ),
  );
}

export function offshoreFunds(seed: number): SimulatedListing[] {
  return GLOBAL_HOUSES.flatMap(([houseCode, house, houseTh]) =>
    strategiesNamed(OFFSHORE_STRATEGIES).map(([code, strategy, strategyTh, riskLevel]) =>
      simulatedListing({
        assetClass: 'offshore_fund',
        symbol: `${houseCode}-${code}`,
        name: `${house} ${strategy} Fund (USD)`,
        nameTh: `กองทุน${houseTh} ${strategyTh} (USD)`,
        fundHouse: `${house} Global Investors`,
        fundHouseTh: `${houseTh} โกลบอล อินเวสเตอร์ส`,
        riskLevel,
        minAmount: '50',
        feeRate: '0.01',
        cutOff: '14:00',
        settlementDays: 4,
        price: drawFor(`${seed}/${houseCode}-${code}`).between('nav', 12, 140).toFixed(4),
      }),
    ),
  );
}

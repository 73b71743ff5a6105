import { type Listing, TAX_TYPES, type TaxType } from '@sft/contract';
import { ASSET_CLASSES, type AssetClass, type Day } from '@sft/domain';
import { BadRow, type Cells } from './cells';
import { knownHouse } from './fund-houses';

export interface InstrumentRow {
  kind: 'instrument';
  assetClass: AssetClass;
  symbol: string;
  /** An undefined field is left as it is. */
  fields: Partial<Listing>;
  /** Used only for an instrument that is new. */
  firstFields?: Partial<Listing>;
  nav?: { price: string; day: Day };
}

export interface ModelRow {
  kind: 'model';
  model: { id: string; riskLevel: number; name: string; nameTh: string; minAmount: string };
  symbol: string;
  weight: string;
}

export interface Layout {
  title: string;
  /** The columns that identify it. */
  marks: string[];
  /** For a file whose header names no columns: each one's place, counted from 1. */
  places?: Record<string, number>;
  /** Its rows stand or fall together. */
  whole?: true;
  /** Its columns are ours, so one that is not read is probably a slip and is reported. */
  ours?: true;
  read(cells: Cells): InstrumentRow | ModelRow;
}

const TAX_ALIASES = new Map<string, TaxType>([
  ['ssfx', 'SSF'],
  ['tesg', 'ThaiESG'],
  ['tesgx', 'ThaiESGX'],
]);
const MONEY = { maxDecimals: 2, allowZero: true };
const NAV = { maxDecimals: 4 };

function symbolIn(cells: Cells, column: string): string {
  const symbol = cells.required(column, cells.text);
  if (/^[A-Za-z0-9][\x20-\x7e]{0,63}$/.test(symbol)) return symbol;
  throw new BadRow(`${column} is ${JSON.stringify(symbol)}, which is not a symbol.`);
}

/** A house that we do not know never replaces one that we do. */
function houseFields(written: string | undefined) {
  const known = written ? knownHouse(written) : undefined;
  return { known, asWritten: { fundHouse: written, fundHouseTh: written } };
}

const stockList: Layout = {
  title: 'SET stock list',
  marks: ['symbol', 'market', 'name_en', 'name_th'],
  read: (cells) => ({
    kind: 'instrument',
    assetClass: 'th_stock',
    symbol: symbolIn(cells, 'symbol').toUpperCase(),
    fields: {
      name: cells.required('name_en', cells.text),
      nameTh: cells.required('name_th', cells.text),
      sector: cells.text('sector_en') ?? cells.text('industry_en'),
      sectorTh: cells.text('sector_th') ?? cells.text('industry_th'),
    },
  }),
};

const fundNavs: Layout = {
  title: 'fund NAVs',
  marks: ['fund_name', 'nav_date', 'nav_value'],
  read(cells) {
    const symbol = symbolIn(cells, 'fund_name');
    const { known, asWritten } = houseFields(cells.text('comp_name_th'));
    return {
      kind: 'instrument',
      assetClass: 'fund',
      symbol,
      fields: { ...known },
      firstFields: { ...asWritten, name: symbol },
      nav: {
        price: cells.required('nav_value', (column) => cells.decimal(column, NAV)),
        day: cells.required('nav_date', cells.day),
      },
    };
  },
};

export const fundProfile: Layout = {
  title: 'FundConnext fund profile',
  marks: [],
  places: {
    code: 1,
    house: 2,
    'Thai name': 3,
    'English name': 4,
    'tax type': 6,
    'risk level': 10,
    'buy cut-off': 13,
    'first minimum': 14,
    'sell cut-off': 16,
    'settlement days': 21,
  },
  read(cells) {
    const taxType = cells.oneOf('tax type', TAX_TYPES, TAX_ALIASES) ?? null;
    const { known, asWritten } = houseFields(cells.text('house'));
    return {
      kind: 'instrument',
      assetClass: 'fund',
      symbol: symbolIn(cells, 'code'),
      firstFields: asWritten,
      fields: {
        ...known,
        taxType,
        name: cells.text('English name'),
        nameTh: cells.text('Thai name'),
        riskLevel: cells.whole('risk level', 1, 8),
        cutOff: cells.time('buy cut-off'),
        sellCutOff: cells.time('sell cut-off'),
        minAmount: cells.decimal('first minimum', MONEY),
        settlementDays: cells.whole('settlement days', 0, 30),
      },
    };
  },
};

const instruments: Layout = {
  title: 'instruments',
  marks: ['asset_class', 'symbol'],
  ours: true,
  read(cells) {
    const assetClass = cells.required('asset_class', (column) =>
      cells.oneOf(column, ASSET_CLASSES),
    );
    const symbol = symbolIn(cells, 'symbol');
    const fundHouse = cells.text('fund_house');
    const [price, day] = [cells.decimal('nav', NAV), cells.day('nav_date')];
    if (!price !== !day) throw new BadRow('nav and nav_date must be given together.');
    return {
      kind: 'instrument',
      assetClass,
      // Spreadsheets drop the leading zeros of Hong Kong's numeric codes.
      symbol: assetClass === 'hk_stock' ? symbol.padStart(4, '0') : symbol,
      nav: price && day ? { price, day } : undefined,
      fields: {
        name: cells.text('name'),
        nameTh: cells.text('name_th'),
        currency: cells.oneOf('currency', ['THB', 'USD', 'HKD']),
        riskLevel: cells.whole('risk_level', 1, 8),
        lotSize: cells.whole('lot_size', 1, 1_000_000),
        minAmount: cells.decimal('min_amount', MONEY),
        feeRate: cells.percent('fee_percent', 10),
        sector: cells.text('sector'),
        sectorTh: cells.text('sector_th'),
        fundHouse,
        fundHouseTh: cells.text('fund_house_th'),
        ...houseFields(fundHouse).known,
        taxType: cells.oneOf('tax_type', TAX_TYPES, TAX_ALIASES),
        cutOff: cells.time('cut_off'),
        sellCutOff: cells.time('sell_cut_off'),
        settlementDays: cells.whole('settlement_days', 0, 30),
        couponRate: cells.percent('coupon_percent', 50),
        couponsPerYear: cells.whole('coupons_per_year', 1, 12),
        maturity: cells.day('maturity'),
      },
    };
  },
};

const roboModels: Layout = {
  title: 'robo models',
  marks: ['model_id', 'symbol', 'weight_percent'],
  whole: true,
  ours: true,
  read: (cells) => ({
    kind: 'model',
    model: {
      id: cells.required('model_id', cells.text),
      riskLevel: cells.required('risk_level', (column) => cells.whole(column, 1, 5)),
      name: cells.required('name', cells.text),
      nameTh: cells.required('name_th', cells.text),
      minAmount: cells.required('min_amount', (column) =>
        cells.decimal(column, { maxDecimals: 2 }),
      ),
    },
    symbol: symbolIn(cells, 'symbol'),
    weight: cells.required('weight_percent', (column) => cells.percent(column, 100)),
  }),
};

/** Those with a header of column names, in the order that they are tried. */
export const NAMED_LAYOUTS = [roboModels, instruments, fundNavs, stockList];

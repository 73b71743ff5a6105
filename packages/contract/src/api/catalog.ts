import { type AssetClass, CLASS_RULES } from '@sft/domain';
import { z } from 'zod';
import { defineRoute } from '../route';
import {
  assetClassSchema,
  dateSchema,
  decimalSchema,
  idParamsSchema,
  idSchema,
  pageOf,
  pageQuerySchema,
} from '../values';

export const TAX_TYPES = ['RMF', 'SSF', 'LTF', 'ThaiESG', 'ThaiESGX'] as const;
export const TRADING_CONTROLS = ['normal', 'sell_only', 'off'] as const;

export const instrumentSchema = z.object({
  id: idSchema,
  symbol: z.string(),
  /** In English. */
  name: z.string(),
  nameTh: z.string(),
  assetClass: assetClassSchema,
  currency: z.enum(['THB', 'USD', 'HKD']),
  /** Null for an imported fund that has not been rated yet; it cannot be bought until it is. */
  riskLevel: z.number().int().min(1).max(8).nullable(),
  lotSize: z.number().int().positive(),
  minAmount: decimalSchema.nullable(),
  /** A fraction of the value, tax included. Null takes the default of the class. */
  feeRate: decimalSchema.nullable(),
  sector: z.string().nullable(),
  sectorTh: z.string().nullable(),
  fundHouse: z.string().nullable(),
  fundHouseTh: z.string().nullable(),
  taxType: z.enum(TAX_TYPES).nullable(),
  /** HH:MM in Bangkok. A fund order placed later takes the next NAV. */
  cutOff: z.string().nullable(),
  /** Where sales have a cut-off of their own. */
  sellCutOff: z.string().nullable(),
  /** Business days until a sale is paid. Null takes the default of the class. */
  settlementDays: z.number().int().nullable(),
  /** A fraction of par, each year. */
  couponRate: decimalSchema.nullable(),
  couponsPerYear: z.number().int().nullable(),
  maturity: dateSchema.nullable(),
  /** Set by the operator. */
  control: z.enum(TRADING_CONTROLS),
  /** False when the operator has connected no venue for the class. */
  available: z.boolean(),
  /** Part of the sandbox's catalog: its prices and terms are made up. */
  simulated: z.boolean(),
});

export const fundHouseSchema = z.object({
  name: z.string(),
  nameTh: z.string(),
  funds: z.number().int(),
});

/** One class, or several with commas between: `us_stock,hk_stock`. */
const classesSchema = z
  .string()
  .transform((text) => text.split(',').filter(Boolean))
  .pipe(z.array(assetClassSchema));

/** Ids with commas between. */
export const idListSchema = z
  .string()
  .transform((text) => text.split(',').filter(Boolean))
  .pipe(z.array(idSchema).max(200));

export const instrumentQuerySchema = pageQuerySchema.extend({
  class: classesSchema.optional(),
  q: z.string().max(100).optional(),
  fundHouse: z.string().max(200).optional(),
  riskLevel: z.coerce.number<number>().int().min(1).max(8).optional(),
  taxSaving: z.union([z.boolean(), z.stringbool()]).optional(),
  ids: idListSchema.optional(),
});

const instrumentPageSchema = pageOf(instrumentSchema).extend({ total: z.number().int() });

export type Instrument = z.infer<typeof instrumentSchema>;
export type InstrumentQuery = z.infer<typeof instrumentQuerySchema>;
export type InstrumentPage = z.infer<typeof instrumentPageSchema>;
export type FundHouse = z.infer<typeof fundHouseSchema>;
export type TaxType = (typeof TAX_TYPES)[number];
export type TradingControl = Instrument['control'];

/** An instrument as a catalog source describes it, before the server adds its own state. */
export const listingSchema = instrumentSchema.omit({ id: true, control: true, available: true });
export type Listing = z.infer<typeof listingSchema>;

const CLASS_DEFAULTS: Record<AssetClass, Pick<Listing, 'currency' | 'lotSize'>> = {
  th_stock: { currency: 'THB', lotSize: 100 },
  us_stock: { currency: 'USD', lotSize: 1 },
  hk_stock: { currency: 'HKD', lotSize: 100 },
  crypto: { currency: 'THB', lotSize: 1 },
  fund: { currency: 'THB', lotSize: 1 },
  tax_fund: { currency: 'THB', lotSize: 1 },
  offshore_fund: { currency: 'USD', lotSize: 1 },
  bond: { currency: 'THB', lotSize: 1 },
};

/** A listing of which only the class and symbol are known. */
export const blankListing = (assetClass: AssetClass, symbol: string): Listing => ({
  ...CLASS_DEFAULTS[assetClass],
  assetClass,
  symbol,
  name: symbol,
  nameTh: symbol,
  riskLevel: CLASS_RULES[assetClass].defaultRiskLevel,
  minAmount: null,
  feeRate: null,
  sector: null,
  sectorTh: null,
  fundHouse: null,
  fundHouseTh: null,
  taxType: null,
  cutOff: null,
  sellCutOff: null,
  settlementDays: null,
  couponRate: null,
  couponsPerYear: null,
  maturity: null,
  simulated: false,
});

export const catalogRoutes = {
  listInstruments: defineRoute({
    method: 'GET',
    path: '/instruments',
    access: 'investor',
    summary: 'Search by symbol or any part of a Thai or English name, best match first',
    query: instrumentQuerySchema,
    response: instrumentPageSchema,
  }),
  getInstrument: defineRoute({
    method: 'GET',
    path: '/instruments/:id',
    access: 'investor',
    summary: 'One instrument',
    params: idParamsSchema,
    response: instrumentSchema,
  }),
  listFundHouses: defineRoute({
    method: 'GET',
    path: '/fund-houses',
    access: 'investor',
    summary: 'The fund houses that have funds in the given classes',
    query: z.object({ class: classesSchema.optional() }),
    response: z.object({ items: z.array(fundHouseSchema) }),
  }),
  listInstrumentsForStaff: defineRoute({
    method: 'GET',
    path: '/staff/instruments',
    access: 'staff',
    summary: 'The same search, for linking instruments to an article',
    query: instrumentQuerySchema,
    response: instrumentPageSchema,
  }),
};

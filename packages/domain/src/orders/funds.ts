import { dec, type Decimal, type Numeric, truncate } from '../decimal';
import { CLASS_RULES } from './class-rules';

/** Fund houses cut units at four places; the cash that moves is still the whole amount. */
export function fundUnitsFor(amount: Numeric, nav: Numeric): Decimal {
  return truncate(dec(amount).div(nav), CLASS_RULES.fund.quantityDecimals);
}

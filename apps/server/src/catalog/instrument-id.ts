import { createHash } from 'node:crypto';
import type { AssetClass } from '@sft/domain';

/** A fund stays the same instrument when it turns out to be a tax-saving one. */
export function listingKey(assetClass: AssetClass, symbol: string): string {
  return `${assetClass === 'tax_fund' ? 'fund' : assetClass}/${symbol.toUpperCase()}`;
}

/** A name-based UUID, so that two imports at once cannot make one instrument twice. */
export function instrumentIdOf(assetClass: AssetClass, symbol: string): string {
  const hash = createHash('sha256').update(listingKey(assetClass, symbol)).digest('hex');
  return hash.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

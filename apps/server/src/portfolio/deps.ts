import type { Catalog } from '../catalog';
import type { Foundation } from '../foundation';
import type { Quotes } from '../quotes';
import type { Rates } from '../rates';

export interface PortfolioDeps extends Foundation {
  catalog: Catalog;
  quotes: Quotes;
  rates: Rates;
}

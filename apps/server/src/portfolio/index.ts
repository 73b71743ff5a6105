import { routes } from '@sft/contract';
import type { Feature } from '../foundation';
import type { PortfolioDeps } from './deps';
import { readStatement } from './statement';
import { readPortfolio } from './summary';

export function createPortfolio(deps: PortfolioDeps): Feature {
  return {
    routes(api) {
      api.serve(routes.getPortfolio, ({ userId }) => readPortfolio(deps, userId));
      api.serve(routes.listStatement, ({ userId, query }) => readStatement(deps, userId, query));
    },
  };
}

import { cashRefusals } from './cash';
import { contentRefusals } from './content';
import { domainRefusals } from './domain';
import { identityRefusals } from './identity';
import { marketRefusals } from './market';
import { ordersRefusals } from './orders';
import { plansRefusals } from './plans';
import { requestRefusals } from './request';

export const refusal = {
  ...cashRefusals,
  ...contentRefusals,
  ...domainRefusals,
  ...identityRefusals,
  ...marketRefusals,
  ...ordersRefusals,
  ...plansRefusals,
  ...requestRefusals,
};

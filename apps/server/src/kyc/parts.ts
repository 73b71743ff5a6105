import { createSecrets } from '../secrets';
import type { KycDeps } from './deps';
import { createDrafts } from './drafts';
import { createImages } from './images';
import { createMandates } from './mandates';
import { createSubmissions } from './submissions';

export type KycParts = ReturnType<typeof createParts>;

export function createParts(deps: KycDeps) {
  const context = { ...deps, secrets: createSecrets(deps.settings) };
  return {
    ...context,
    drafts: createDrafts(context),
    images: createImages(context),
    submissions: createSubmissions(context),
    mandates: createMandates(context),
  };
}

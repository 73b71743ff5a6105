import { fileURLToPath } from 'node:url';

// The package keeps its copies at these same relative places.
export const builtPages = {
  app: fileURLToPath(new URL('../../mobile/dist', import.meta.url)),
  console: fileURLToPath(new URL('../../console/dist', import.meta.url)),
};

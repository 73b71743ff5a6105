import { fileURLToPath } from 'node:url';

// The packaged bundle keeps its copy of the migrations at this same relative place.
export const migrationsFolder = fileURLToPath(new URL('../../migrations', import.meta.url));

// Bundles the command into the folder given, where every `../../` path of the source finds its files.
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { buildSync } from 'esbuild';
import { root } from './run.js';

const folder = process.argv[2];

buildSync({
  entryPoints: [join(root, 'apps/cli/src/main.ts')],
  outfile: join(folder, 'cli/src/main.js'),
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: ['@electric-sql/pglite', '@node-rs/argon2'],
  banner: {
    js: `import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);`,
  },
});
cpSync(join(root, 'apps/server/migrations'), join(folder, 'migrations'), { recursive: true });

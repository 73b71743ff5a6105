// Builds dist/: the command as one module, with the web app, the console and the server's files.
import { cpSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { npm, root } from './run.js';

const NOT_SOURCE = new Set(['node_modules', 'dist', '.expo', '.cache']);
const at = (path) => join(root, path);

function lastChangeIn(path) {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.mtimeMs ?? 0;
  const names = readdirSync(path).filter((name) => !NOT_SOURCE.has(name));
  return Math.max(0, ...names.map((name) => lastChangeIn(join(path, name))));
}

async function step(name, sources, work) {
  const stamp = at(`dist/.${name.replaceAll(' ', '-')}`);
  const inputs = ['package-lock.json', 'packages', 'scripts', ...sources];
  if (inputs.every((source) => lastChangeIn(at(source)) < lastChangeIn(stamp))) return;
  console.error(`Building the ${name}…`);
  await work();
  writeFileSync(stamp, '');
}

function copy(from, to) {
  rmSync(at(to), { recursive: true, force: true });
  cpSync(at(from), at(to), { recursive: true });
}

// The bundle sits where every `../../` path of the source finds the same files.
await step('server', ['apps/server', 'apps/simulator', 'apps/cli'], async () => {
  await build({
    entryPoints: [at('apps/cli/src/main.ts')],
    outfile: at('dist/cli/src/main.js'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: ['@electric-sql/pglite', '@node-rs/argon2'],
    banner: {
      js: `import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);`,
    },
  });
  copy('apps/server/migrations', 'dist/migrations');
});

await step('staff console', ['apps/console'], () => {
  npm('run', 'build', '-w', 'apps/console');
  copy('apps/console/dist', 'dist/console/dist');
});

await step('web app', ['apps/mobile'], () => {
  npm('run', 'build:web', '-w', 'apps/mobile');
  copy('apps/mobile/dist', 'dist/mobile/dist');
});

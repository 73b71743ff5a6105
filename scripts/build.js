// Builds dist/: the command as one module, with the web app, the console and the server's files.
import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { npm, root } from './run.js';

const NOT_SOURCE = new Set(['node_modules', 'dist', '.expo', '.cache']);
const at = (path) => join(root, path);

function lastChangeIn(path) {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.mtimeMs ?? 0;
  const names = readdirSync(path).filter((name) => !NOT_SOURCE.has(name));
  return Math.max(0, ...names.map((name) => lastChangeIn(join(path, name))));
}

function step(name, sources, work) {
  const stamp = at(`dist/.${name.replaceAll(' ', '-')}`);
  const inputs = ['package-lock.json', 'packages', 'scripts', ...sources];
  if (inputs.every((source) => lastChangeIn(at(source)) < lastChangeIn(stamp))) return;
  console.error(`Building the ${name}…`);
  work();
  writeFileSync(stamp, '');
}

function copy(from, to) {
  rmSync(at(to), { recursive: true, force: true });
  cpSync(at(from), at(to), { recursive: true });
}

step('server', ['apps/server', 'apps/simulator', 'apps/cli'], () => {
  execFileSync(process.execPath, [at('scripts/bundle.js'), at('dist')], { stdio: 'inherit' });
});

step('staff console', ['apps/console'], () => {
  npm('run', 'build', '-w', 'apps/console');
  copy('apps/console/dist', 'dist/console/dist');
});

step('web app', ['apps/mobile'], () => {
  npm('run', 'build:web', '-w', 'apps/mobile');
  copy('apps/mobile/dist', 'dist/mobile/dist');
});

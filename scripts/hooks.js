// Turns on the pre-commit checks in this clone. husky takes over all of git's hooks, so it is
// never run by an install, nor where other hooks are in use.
import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { resolve } from 'node:path';
import husky from 'husky';
import { root } from './run.js';

process.chdir(root);
const git = (...parts) => spawnSync('git', parts, { encoding: 'utf8' }).stdout?.trim() ?? '';

function otherHooks() {
  const configured = git('config', 'core.hooksPath');
  if (configured) return configured === '.husky/_' ? undefined : configured;
  const folder = resolve(git('rev-parse', '--git-common-dir'), 'hooks');
  const names = existsSync(folder) ? readdirSync(folder) : [];
  return names.some((name) => !name.endsWith('.sample')) ? folder : undefined;
}

const others = otherHooks();
const problem = others
  ? `This clone has its own hooks in ${others}. Add "npx lint-staged" to their pre-commit.`
  : husky();
console.error(problem || 'Each commit now runs ESLint and Prettier on its files.');
process.exitCode = problem ? 1 : 0;

import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

/** Runs npm in the repository and ends this process if it fails. Progress goes to stderr. */
export function npm(...args) {
  // `npm pack` and a git install pass settings down that would turn these commands into no-ops.
  const env = { ...process.env };
  for (const name of Object.keys(env)) {
    if (/^npm_config_(global|dry_run|prefix|location|omit|json)$/i.test(name)) delete env[name];
  }
  const { status } = spawnSync('npm', args, {
    cwd: root,
    env,
    stdio: ['ignore', process.stderr, process.stderr],
    shell: process.platform === 'win32',
  });
  if (status !== 0) process.exit(status ?? 1);
}

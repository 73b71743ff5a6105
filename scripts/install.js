// Installs the dependencies when they are missing or older than the lockfile.
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { npm, root } from './run.js';

const changedAt = (path) => statSync(join(root, path), { throwIfNoEntry: false })?.mtimeMs ?? 0;

if (changedAt('node_modules/.package-lock.json') < changedAt('package-lock.json')) {
  console.error('Installing dependencies (a minute or two, once)…');
  npm('ci', '--include=dev', '--loglevel=error');
}

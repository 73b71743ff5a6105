// npm runs this after every install. Only a pack or an install from git needs a build.
import { resolve, sep } from 'node:path';
import { root } from './run.js';

const packing = ['pack', 'publish'].includes(process.env.npm_command);
const installingFromGit = !(resolve(process.env.INIT_CWD ?? root) + sep).startsWith(root);

if (packing || installingFromGit) {
  await import('./install.js');
  await import('./build.js');
}

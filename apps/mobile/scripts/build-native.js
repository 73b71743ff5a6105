// Exports the iOS and Android bundles as Hermes bytecode, and fails if one is too large.
const { execFileSync } = require('node:child_process');
const { readFileSync, statSync } = require('node:fs');
const { join } = require('node:path');

const LIMIT_MB = 8;
const project = join(__dirname, '..');
const output = join(project, '.expo/native');
// The compiler that npm installs for Linux is built for x86-64 only.
const canCompile = process.platform !== 'linux' || process.arch === 'x64';

const options = ['--platform', 'ios', '--platform', 'android', '--output-dir', output];
if (!canCompile) options.push('--no-bytecode');
execFileSync(
  process.execPath,
  [join(__dirname, 'expo.js'), 'export', ...options, ...process.argv.slice(2)],
  { cwd: project, stdio: 'inherit' },
);

const { fileMetadata } = JSON.parse(readFileSync(join(output, 'metadata.json'), 'utf8'));
for (const platform of ['ios', 'android']) {
  const megabytes = statSync(join(output, fileMetadata[platform].bundle)).size / 1e6;
  const kind = canCompile ? 'Hermes bytecode' : 'JavaScript, as Hermes cannot compile here';
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of ${kind} (limit ${LIMIT_MB} MB)`);
  if (megabytes > LIMIT_MB) process.exitCode = 1;
}

// Installs the package into an empty folder, as an operator would, and trades in its sandbox.
// With --git it installs from this repository's git URL instead of from a tarball.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { connectTo, runCommand, startCommand } from '@sft/cli/testing';

const repository = new URL('..', import.meta.url);
const folder = mkdtempSync(join(tmpdir(), 'package-'));
process.once('exit', () => rmSync(folder, { recursive: true }));

// The settings that `npm run` passes down would point the install back at this repository.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => name !== 'npm_config_local_prefix'),
);
const npm = (cwd: string | URL, ...args: string[]) =>
  execFileSync('npm', [...args, '--loglevel=error'], { cwd, env, stdio: 'inherit' });

function tarball() {
  npm(repository, 'pack', '--pack-destination', folder);
  return join(folder, readdirSync(folder)[0]!);
}

const source = process.argv.includes('--git') ? `git+${repository.href}` : tarball();
writeFileSync(join(folder, 'package.json'), '{}');
npm(folder, 'install', '--no-audit', '--no-fund', source);
const program = [join(folder, 'node_modules/.bin/stock-fund-trading')];

const help = await runCommand(['--help'], { program });
const names = [...help.stdout.split('Commands:')[1]!.matchAll(/^ {2}(?!help)([a-z-]+)/gm)];
assert.ok(names.length > 10);
for (const [, name = ''] of names) {
  assert.equal((await runCommand([name, '--help'], { program })).code, 0, name);
}

const args = ['sandbox', '--port', '0', '--data', join(folder, 'data')];
const sandbox = await startCommand(args, /App +(\S+)\/\n/, { program });
try {
  for (const path of ['/', '/orders', '/staff', '/staff/']) {
    const page = await fetch(sandbox.address + path, { headers: { accept: 'text/html' } });
    const script = /<script[^>]* src="([^"]+)"/.exec(await page.text())?.[1];
    assert.ok(script, `${path} has no script`);
    assert.match(
      (await fetch(new URL(script, page.url))).headers.get('content-type') ?? '',
      /javascript/,
    );
  }

  const client = connectTo(sandbox.address);
  const { api, order } = await client.newInvestor();
  const instrumentId = (await api.listInstruments({ query: { class: 'th_stock', q: 'PTT' } }))
    .items[0]!.id;
  const { id } = await order({ instrumentId, type: 'market', quantity: '100' });
  for (let tries = 0; (await api.getOrder({ params: { id } })).status !== 'filled'; tries++) {
    assert.ok(tries < 120, 'The order did not fill');
    await sleep(500);
  }
  assert.equal(Number((await api.getPortfolio()).holdings[0]?.quantity), 100);
  assert.deepEqual(await client.sandbox.getAudit(), { violations: [] });
} finally {
  assert.equal((await sandbox.stop()).code, 0);
}
console.log('The installed package served its pages and filled a Thai order.');

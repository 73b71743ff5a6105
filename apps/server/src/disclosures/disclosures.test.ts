import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openTestDatabase, startStandin } from '@sft/cli/testing';
import { expect, it, onTestFinished } from 'vitest';
import { readDisclosureFiles } from './files';

const both = (value) => ({ th: value, en: value });

function folderOf(files) {
  const folder = mkdtempSync(join(tmpdir(), 'disclosures-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  // Notepad saves with a byte order mark.
  for (const [name, content] of Object.entries(files))
    writeFileSync(join(folder, name), `\ufeff${JSON.stringify(content)}`);
  return folder;
}

it("asks again for a text that the operator has replaced, and shows the operator's licences", async () => {
  const database = await openTestDatabase();
  const before = await startStandin({ database });
  const { token, userId } = await before.newInvestor();
  await before.close();

  const operator = {
    name: both('Example Securities'),
    licences: [{ name: both('Broker'), number: '1' }],
  };
  const crypto = { version: 'v2', title: both('New risks'), paragraphs: both(['Read this.']) };
  const disclosuresDir = folderOf({ 'crypto.json': crypto, 'operator.json': operator });
  const after = await startStandin({ ...before.options, settings: { disclosuresDir } });
  onTestFinished(() => after.close().then(database.close));
  const api = after.clientFor(token);
  const acked = () => after.backend.disclosures.acked(database, userId);

  const listed = await api.listDisclosures();
  expect(listed.operator).toEqual(operator);
  expect(listed.items.filter((item) => !item.ackedAt)).toEqual([
    { ...crypto, topic: 'crypto', ackedAt: null },
  ]);
  expect(await acked()).not.toContain('crypto');

  await expect(
    api.ackDisclosure({ body: { topic: 'crypto', version: '2027-01' } }),
  ).rejects.toMatchObject({ code: 'disclosure_outdated' });
  const ack = await api.ackDisclosure({ body: { topic: 'crypto', version: 'v2' } });
  expect(ack).toMatchObject({ userId, assetClass: 'crypto', version: 'v2' });
  expect(await acked()).toContain('crypto');
});

it('names a file that is misspelt or lacks a language', () => {
  expect(() => readDisclosureFiles(folderOf({ 'cryto.json': {} }))).toThrow(/cryto\.json is not/);
  const englishOnly = { version: '1', title: { en: 'Risks' }, paragraphs: both(['Text']) };
  expect(() => readDisclosureFiles(folderOf({ 'bond.json': englishOnly }))).toThrow(
    /bond\.json.*title\.th/s,
  );
});

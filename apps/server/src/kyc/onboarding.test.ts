import {
  codeSentTo,
  completeDraft,
  fillApplication,
  madeUpPhone,
  newApplicant,
  newReviewer,
  samplePhotos,
  signInByCode,
  startStandin,
} from '@sft/cli/testing';
import { KYC_IMAGE_MAX_BYTES } from '@sft/contract';
import { afterAll, describe, expect, it } from 'vitest';

const standin = await startStandin();
afterAll(() => standin.close());
const reviewer = await newReviewer(standin);
const { database } = standin.backend;

const detailsWith = (changes) => ({ details: { ...completeDraft().details, ...changes } });
const upload = (api, bytes) =>
  api.uploadKycImage({ params: { kind: 'selfie' }, body: { base64: bytes.toString('base64') } });

describe('an application', () => {
  it('keeps each part of its draft for the next sign-in', async () => {
    const { api, to } = await signInByCode(standin);
    const { details } = completeDraft();
    const answers = [2, 3, ...Array(8).fill(null)];
    await Promise.all([
      api.saveKycDraft({ body: { details } }),
      api.saveKycDraft({ body: { step: 'questionnaire', answers } }),
    ]);
    const { draft } = await (await signInByCode(standin, to)).api.getKyc();
    expect(draft).toMatchObject({ step: 'questionnaire', details, answers });
  });

  it('reaches the reviewer in its stored form, however it was typed', async () => {
    const { userId } = await newApplicant(standin, {
      ...detailsWith({
        firstName: '  <b>ทดสอบ</b> ',
        lastName: '\u0e40\u0e40ก้ว\u200bน\u0e4d\u0e49\u0e32',
        birthDate: '๒๙ กุมภาพันธ์ พ.ศ. ๒๕๔๓',
        nationalId: '๑-๑๐๑๗-๐๐๒๐๓-๔๕-๐',
      }),
      answers: Array(10).fill(2),
      bank: { bankCode: '004', accountNumber: '๑๒๓ 4 56789-0' },
    });
    const params = await reviewer.caseOf(userId);
    expect(await reviewer.api.getKycCase({ params })).toMatchObject({
      riskLevel: 2,
      details: {
        firstName: '<b>ทดสอบ</b>',
        lastName: 'แก้วน้ำ',
        nationalId: '1101700203450',
        birthDate: '2000-02-29',
      },
      bankAccount: { accountNumber: '1234567890' },
    });
    expect(await reviewer.api.getKycCaseImage({ params: { ...params, kind: 'idCard' } })).toEqual({
      mediaType: 'image/png',
      base64: samplePhotos().idCard.toString('base64'),
    });
    const record = await standin.backend.staff.recentActions(9, userId);
    expect(record.map(({ entry }) => entry.action)).toEqual(['kyc.view_image', 'kyc.view']);
  });

  it('names every bad field and keeps the draft', async () => {
    const { api } = await signInByCode(standin);
    const draft = await fillApplication(api, {
      ...detailsWith({ lastName: ' ', nationalId: '1101700203451', birthDate: '07/01/2550' }),
      answers: [...Array(9).fill(1), null],
      bank: { bankCode: '030', accountNumber: '1234567890' },
    });
    const failure = await api.submitKyc().catch((error) => error);
    expect(failure.status).toBe(422);
    expect(Object.keys(failure.fields).sort()).toEqual([
      'answers',
      'bank.accountNumber',
      'details.birthDate',
      'details.lastName',
      'details.nationalId',
    ]);
    expect(await api.getKyc()).toMatchObject({ status: 'draft', draft });
  });

  it('needs a verified phone, consent, both photos and a PIN', async () => {
    const { api } = await signInByCode(standin, 'applicant@example.com');
    const refusal = () => api.submitKyc().catch((error) => error.code);
    await api.saveKycDraft({ body: completeDraft() });
    expect(await refusal()).toBe('phone_required');

    const add = async (to) => {
      await api.requestContactCode({ body: { to } });
      return api.addContact({ body: { to, code: await codeSentTo(standin, to) } });
    };
    await expect(add((await standin.newInvestor()).phone)).rejects.toMatchObject({
      code: 'contact_taken',
    });
    await add(madeUpPhone());
    await expect(add(madeUpPhone())).rejects.toMatchObject({ code: 'contact_fixed' });
    expect(await refusal()).toBe('consent_required');

    for (const body of (await api.listDisclosures()).items) await api.ackDisclosure({ body });
    await upload(api, samplePhotos().selfie);
    expect(await refusal()).toBe('photo_required');
    await api.uploadKycImage({
      params: { kind: 'idCard' },
      body: { base64: samplePhotos().idCard.toString('base64') },
    });
    expect(await refusal()).toBe('pin_not_set');
  });

  it('is one to a national ID, even when two are sent together', async () => {
    const same = detailsWith({});
    const results = await Promise.allSettled([
      newApplicant(standin, same),
      newApplicant(standin, same),
    ]);
    expect(results.map((result) => result.reason?.code ?? 'ok').sort()).toEqual([
      'national_id_taken',
      'ok',
    ]);
  });

  it('cannot be edited or sent again while under review', async () => {
    const { api } = await newApplicant(standin);
    for (const call of [
      () => api.saveKycDraft({ body: completeDraft() }),
      () => upload(api, samplePhotos().idCard),
      api.submitKyc,
    ]) {
      await expect(call()).rejects.toMatchObject({ code: 'application_submitted' });
    }
  });

  it('refuses what is not an image or is too large, and keeps no replaced photo', async () => {
    const { api, userId } = await signInByCode(standin);
    const { selfie } = samplePhotos();
    const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>');
    for (const bytes of [svg, Buffer.from('%PDF-1.7'), Buffer.alloc(0)]) {
      await expect(upload(api, bytes)).rejects.toMatchObject({ code: 'not_an_image' });
    }
    const padded = (size) => Buffer.concat([selfie], size);
    await expect(upload(api, padded(KYC_IMAGE_MAX_BYTES + 1))).rejects.toMatchObject({
      status: 413,
    });
    await upload(api, padded(KYC_IMAGE_MAX_BYTES));
    await upload(api, selfie);
    expect(
      await database.query('select id from kyc_images where user_id = $1', [userId]),
    ).toHaveLength(1);
  });

  it('leaves no ID number, account number or photo readable in the database', async () => {
    const secret = { bank: { bankCode: '004', accountNumber: '7418529630' } };
    const [approved, pending] = [
      await newApplicant(standin, secret),
      await newApplicant(standin, secret),
    ];
    await reviewer.decide(approved.userId);
    await standin.settle();

    const tables = await database.query(
      "select tablename from pg_tables where schemaname = 'public'",
    );
    let everything = '';
    for (const { tablename } of tables)
      everything += JSON.stringify(await database.query(`select * from ${tablename}`));
    expect(everything).toContain(approved.userId);
    const ids = [approved, pending].map(({ draft }) => draft.details.nationalId);
    const photo = samplePhotos().idCard.toString('base64').slice(0, 40);
    for (const value of [...ids, '7418529630', photo, approved.token])
      expect(everything.includes(value)).toBe(false);
  });
});

describe('the review', () => {
  it("returns a rejected application with the reviewer's note, and takes it again", async () => {
    const { api, userId, draft } = await newApplicant(standin);
    await expect(reviewer.decide(userId, { decision: 'reject', note: ' ' })).rejects.toMatchObject({
      status: 422,
    });
    await reviewer.decide(userId, { decision: 'reject', note: 'The card is blurred' });
    expect(await api.getKyc()).toMatchObject({
      status: 'rejected',
      draft,
      submissions: [{ id: expect.any(String), userId, reviewerNote: 'The card is blurred' }],
    });

    await upload(api, samplePhotos().idCard);
    await api.submitKyc();
    await reviewer.decide(userId);
    await standin.settle();
    expect(await api.getMe()).toMatchObject({
      name: 'Test Applicant',
      kycStatus: 'approved',
      bankLink: { bankCode: '004', accountMasked: '•••• 7890', atsStatus: 'active' },
    });
  });

  it('lets only one of two reviewers decide', async () => {
    const [{ api, userId }, second] = await Promise.all([
      newApplicant(standin),
      newReviewer(standin),
    ]);
    const params = await reviewer.caseOf(userId);
    const results = await Promise.allSettled([
      reviewer.api.decideKycCase({ params, body: { decision: 'approve' } }),
      second.api.decideKycCase({ params, body: { decision: 'reject', note: 'No' } }),
    ]);
    expect(results.map((result) => result.reason?.code ?? 'ok').sort()).toEqual([
      'case_decided',
      'ok',
    ]);
    const winner = results.find((result) => result.value).value;
    expect((await api.getMe()).kycStatus).toBe(winner.status);
  });

  it('pages the queue oldest first', async () => {
    const newest = [
      await newApplicant(standin),
      await newApplicant(standin),
      await newApplicant(standin),
    ];
    const seen = [];
    let cursor;
    do {
      const page = await reviewer.api.listKycCases({ query: { limit: 2, cursor } });
      seen.push(...page.items.map((item) => item.userId));
      cursor = page.nextCursor;
    } while (cursor);
    expect(seen.slice(-3)).toEqual(newest.map(({ userId }) => userId));
    expect(new Set(seen).size).toBe(seen.length);
  });
});

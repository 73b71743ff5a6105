import { randomInt, randomUUID } from 'node:crypto';
import { CONSENT_TOPICS, KYC_IMAGE_KINDS, type KycDecision, type KycDraft } from '@sft/contract';
import type { Client } from '@sft/client';
import { madeUpNationalId } from '../demo/investor';
import { samplePhotos } from '../demo/sample-photos';
import { TEST_PIN, type connectTo, type Standin } from './standin';

export { madeUpNationalId, samplePhotos };

type Server = Pick<ReturnType<typeof connectTo>, 'sandbox' | 'clientFor'>;

export const madeUpPhone = () => `+669${String(randomInt(10 ** 8)).padStart(8, '0')}`;

export async function codeSentTo(
  { sandbox }: Pick<Server, 'sandbox'>,
  to: string,
): Promise<string> {
  const { code } = await sandbox.getInbox({ query: { to } });
  if (!code) throw new Error(`No code was sent to ${to}`);
  return code;
}

/** Signs in by one-time code, which registers an unknown address. */
export async function signInByCode(server: Server, to = madeUpPhone()) {
  const stranger = server.clientFor();
  await stranger.requestOtp({ body: { to } });
  const session = await stranger.verifyOtp({ body: { to, code: await codeSentTo(server, to) } });
  return { ...session, to, userId: session.user.id, api: server.clientFor(session.token) };
}

export const completeDraft = (): KycDraft => ({
  step: 'review',
  details: {
    firstName: 'Test',
    lastName: 'Applicant',
    nationalId: madeUpNationalId(),
    birthDate: '29/02/2543',
    address: '1 Example Road, Bangkok 10110',
  },
  answers: [4, 4, 4, 4, 4, 4, 4, 4, 4, 4],
  bank: { bankCode: '004', accountNumber: '123-4-56789-0' },
});

/** Does all that onboarding asks for, short of submitting. */
export async function fillApplication(api: Client, changes: Partial<KycDraft> = {}) {
  const draft = await api.saveKycDraft({ body: { ...completeDraft(), ...changes } });
  const photos = samplePhotos();
  for (const kind of KYC_IMAGE_KINDS) {
    await api.uploadKycImage({
      params: { kind },
      body: { base64: photos[kind].toString('base64') },
    });
  }
  for (const { topic, version } of (await api.listDisclosures()).items) {
    if (CONSENT_TOPICS.some((needed) => needed === topic))
      await api.ackDisclosure({ body: { topic, version } });
  }
  await api.setPin({ body: { newPin: TEST_PIN } });
  return draft;
}

/** Registers and submits through the routes that the app uses. */
export async function newApplicant(server: Server, changes: Partial<KycDraft> = {}) {
  const applicant = await signInByCode(server);
  const draft = await fillApplication(applicant.api, changes);
  await applicant.api.submitKyc();
  return { ...applicant, draft };
}

/** A member of staff with a console session. */
export async function newReviewer({ backend, clientFor }: Pick<Standin, 'backend' | 'clientFor'>) {
  const account = {
    email: `${randomUUID()}@staff.example`,
    name: 'Test reviewer',
    password: randomUUID(),
  };
  const made = (await backend.staff.create(account, { operator: 'test' }))!;
  const token = await backend.staff.openSession(made.id);
  const api = clientFor(token);

  async function caseOf(userId: string) {
    const { items } = await api.listKycCases({ query: { limit: 100 } });
    const found = items.find((item) => item.userId === userId);
    if (!found) throw new Error(`${userId} has no pending case`);
    return { id: found.id };
  }

  return {
    ...account,
    ...made,
    token,
    api,
    caseOf,
    decide: async (userId: string, body: KycDecision = { decision: 'approve' }) =>
      api.decideKycCase({ params: await caseOf(userId), body }),
  };
}

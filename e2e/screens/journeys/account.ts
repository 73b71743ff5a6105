import { loadServerKit } from '../../harness';
import { NATIONAL_ID } from '../../harness/registration';
import type { Journey, Stage } from '../stage';

export const signIn: Journey = {
  welcome: (s) => s.open('/'),
  async 'bad-number'(s) {
    await s.fill('signIn.login', '12345');
    await s.press('signIn.sendCode');
  },
  async code(s) {
    await s.fill('signIn.login', '081-234-5678');
    await s.press('signIn.sendCode');
    await s.see('ui.useSandboxCode');
  },
  async password(s) {
    await s.open('/');
    await s.press('signIn.usePassword');
  },
  recovery: (s) => s.press('signIn.forgot'),
  async offline(s) {
    await s.press('ui.back');
    await s.page.context().setOffline(true);
    await s.see('signIn.needsConnection');
  },
};

type Step = 'photos' | 'questionnaire' | 'bank' | 'review';

async function resumeAt(s: Stage, step: Step, { complete = false } = {}) {
  const { signInByCode, completeDraft, fillApplication } = await loadServerKit();
  const applicant = await signInByCode(s.standin);
  if (complete) await fillApplication(applicant.api);
  else await applicant.api.saveKycDraft({ body: { ...completeDraft(), step } });
  s.signInAs(applicant);
  await s.open('/onboarding');
}

export const onboarding: Journey = {
  async details(s) {
    s.signInAs(await (await loadServerKit()).signInByCode(s.standin));
    await s.open('/onboarding');
    await s.see('onboarding.detailsTitle');
  },
  async 'details-refused'(s) {
    await s.fill('kyc.nationalId', NATIONAL_ID.slice(0, -1));
    await s.press('ui.continue');
  },
  'consent-sheet': (s) => s.press('onboarding.readConsent'),
  photos: (s) => resumeAt(s, 'photos'),
  questionnaire: (s) => resumeAt(s, 'questionnaire'),
  bank: (s) => resumeAt(s, 'bank'),
  async pin(s) {
    await s.press('ui.continue');
    await s.see('onboarding.pinTitle');
  },
  review: (s) => resumeAt(s, 'review', { complete: true }),
  async rejected(s) {
    const { newApplicant, newReviewer } = await loadServerKit();
    const applicant = await newApplicant(s.standin);
    const note = s.t('onboarding.idCardHint');
    await (await newReviewer(s.standin)).decide(applicant.userId, { decision: 'reject', note });
    s.signInAs(applicant);
    await s.open('/onboarding');
    await s.see('onboarding.rejectedTitle');
  },
};

async function backThen(s: Stage, row: Parameters<Stage['t']>[0]) {
  await s.press('ui.back');
  await s.pressRow(s.t(row));
}

export const profile: Journey = {
  async top(s) {
    await s.newInvestor({ riskLevel: 3 });
    await s.open('/profile');
  },
  end: (s) => s.scrollToEnd(),
  'sign-out-sheet': (s) => s.press('profile.signOut'),
  async bank(s) {
    await s.press('ui.close');
    await s.pressRow(s.t('profile.bankAccount'));
  },
  phone: (s) => backThen(s, 'kyc.phone'),
  password: (s) => backThen(s, 'profile.setPassword'),
  disclosures: (s) => backThen(s, 'disclosures.title'),
  'deletion-blocked': (s) => backThen(s, 'deletion.title'),
  'change-pin': (s) => backThen(s, 'profile.changePin'),
  'risk-retake': (s) => s.open('/profile/risk'),
  async 'deletion-ready'(s) {
    await s.newInvestor({ cashThb: '0' });
    await s.open('/profile/delete');
    await s.see('deletion.readyTitle');
  },
};

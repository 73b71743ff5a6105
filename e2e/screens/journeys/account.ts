import { loadServerKit } from '../../harness';
import { NATIONAL_ID } from '../../harness/registration';
import { enterPin } from '../../harness/trading';
import type { Journey, Stage } from '../stage';
import { buy } from './trades';
import { loadingThenFailed } from './waiting';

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
  async 'wrong-code'(s) {
    await s.fill('kyc.code', '๐๐๐๐๐๐');
    await s.page.getByRole('alert').waitFor();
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

async function approveWithAccount(s: Stage, accountNumber: string) {
  const { newApplicant, newReviewer } = await loadServerKit();
  const applicant = await newApplicant(s.standin, { bank: { bankCode: '004', accountNumber } });
  await (await newReviewer(s.standin)).decide(applicant.userId);
  await s.standin.settle();
  s.signInAs(applicant);
  await s.open('/onboarding');
}

const THAI_ADDRESS = '๙๙/๑ หมู่ที่ 4 ซอยตัวอย่าง 12 ถนนสมมติ แขวงปทุมวัน เขตปทุมวัน กรุงเทพมหานคร 10330';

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
  async 'details-end'(s) {
    await s.press('ui.close');
    await s.fill('onboarding.address', THAI_ADDRESS);
    await s.scrollToEnd();
  },
  photos: (s) => resumeAt(s, 'photos'),
  async 'camera-denied'(s) {
    await s.press('onboarding.takePhoto');
    await s.see('onboarding.noCamera');
  },
  async camera(s) {
    await s.page.context().grantPermissions(['camera']);
    await s.open('/onboarding');
    await s.page
      .getByRole('button', { name: s.t('onboarding.takePhoto') })
      .first()
      .click();
    await s.page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  },
  async 'photo-added'(s) {
    await s.press('onboarding.shutter');
    await s.see('onboarding.photoAdded');
  },
  questionnaire: (s) => resumeAt(s, 'questionnaire'),
  bank: (s) => resumeAt(s, 'bank'),
  'bank-sheet': (s) => s.page.getByRole('button', { name: /Kasikorn|กสิกร/ }).click(),
  async pin(s) {
    await s.press('ui.close');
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
  async 'bank-refused'(s) {
    await approveWithAccount(s, '9999999999');
    await s.see('onboarding.unlinkedTitle');
  },
  async approved(s) {
    await approveWithAccount(s, '1234567890');
    await s.see('onboarding.readyTitle');
  },
};

async function backThen(s: Stage, row: Parameters<Stage['t']>[0]) {
  await s.press('ui.back');
  await s.pressRow(s.t(row));
}

export const profile: Journey = {
  async top(s) {
    await s.newInvestor({ riskLevel: 3 });
    await buy(s, 'PTT', '200', '20', '100');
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
  async 'new-pin'(s) {
    await enterPin(s.page);
    await s.see('kyc.choosePin');
  },
  'risk-retake': (s) => s.open('/profile/risk'),
  async 'risk-result'(s) {
    for (let question = 1; question <= 10; question++) {
      await s.page.getByRole('radio').nth(1).click();
      await s.press(question < 10 ? 'ui.continue' : 'profile.seeResult');
    }
    await s.see('profile.resultTitle');
  },
  async 'deletion-ready'(s) {
    await s.newInvestor({ cashThb: '0' });
    await s.open('/profile/delete');
    await s.see('deletion.readyTitle');
  },
  ...loadingThenFailed('deletion', /api\/me\/deletion/, (s) => s.open('/profile/delete')),
  ...loadingThenFailed('application', /api\/kyc/, (s) => s.open('/onboarding')),
};

import { loadServerKit } from '../../harness';
import type { Journey } from '../stage';

let refuse: () => void;

export const staff: Journey = {
  'sign-in': (s) => s.open('/staff/'),
  async 'sign-in-refused'(s) {
    await s.press('console.signIn');
    await s.page.getByRole('alert').first().waitFor();
  },
  async 'queue-loading'(s) {
    refuse = await s.stall(/api\/staff\/kyc/);
    await s.press('console.signInAsDemo');
    await s.see('console.signOut');
  },
  async 'queue-failed'(s) {
    refuse();
    await s.see('ui.retry');
  },
  async 'queue-empty'(s) {
    await s.page.unrouteAll();
    await s.control('radio', 'console.case_rejected').check();
    await s.see('console.noCases');
  },
  async queue(s) {
    await (await loadServerKit()).newApplicant(s.standin);
    await s.control('radio', 'console.case_pending').check();
    await s.page.getByRole('link', { name: 'Test Applicant' }).waitFor();
  },
  case: (s) => s.page.getByRole('link', { name: 'Test Applicant' }).click(),
  'reject-dialog': (s) => s.press('console.reject'),
  async 'case-approved'(s) {
    await s.press('ui.cancel');
    await s.press('console.approve');
    await s.press('console.approve');
    await s.see('console.nextCase');
  },
  async 'content-empty'(s) {
    await s.press('console.content', 'link');
    await s.see('console.noPieces');
  },
  async content(s) {
    await (await loadServerKit()).loadSampleArticles(s.standin.backend);
    await s.open('/staff/#/content');
  },
  editor: (s) =>
    s.page
      .getByRole('link', { name: s.t('console.piece_published') })
      .first()
      .click(),
  async 'editor-saved'(s) {
    await s.press('console.content', 'link');
    await s.press('console.new');
    await s.fill('console.title_th', 'PTT');
    await s.press('console.saveDraft');
    await s.see('console.done_save');
  },
  async 'editor-refused'(s) {
    await s.press('console.publish');
    await s.press('console.publish');
    await s.see('console.fixFields');
  },
  async 'editor-offline'(s) {
    await s.fill('console.title_th', 'PTT 2');
    await s.page.context().setOffline(true);
    await s.press('console.saveDraft');
    await s.see('refusal.offline');
  },
};

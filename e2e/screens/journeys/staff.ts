import { loadServerKit } from '../../harness';
import type { Journey } from '../stage';

export const staff: Journey = {
  'sign-in': (s) => s.open('/staff/'),
  async queue(s) {
    await (await loadServerKit()).newApplicant(s.standin);
    await (await loadServerKit()).loadSampleArticles(s.standin.backend);
    await s.press('console.signInAsDemo');
    await s.page.getByRole('link', { name: 'Test Applicant' }).waitFor();
  },
  case: (s) => s.page.getByRole('link', { name: 'Test Applicant' }).click(),
  'reject-dialog': (s) => s.press('console.reject'),
  async content(s) {
    await s.press('ui.cancel');
    await s.press('console.content', 'link');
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
  },
};

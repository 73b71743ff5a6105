import { useEffect } from 'react';
import { useLanguage, useT } from './i18n';
import { usePlace } from './layout/place';
import { Sidebar } from './layout/Sidebar';
import { ContentEditor } from './screens/content/ContentEditor';
import { KycQueue } from './screens/kyc/KycQueue';
import { SignIn } from './screens/sign-in/SignIn';
import { useSession } from './stores/session';

export function App() {
  const t = useT();
  const language = useLanguage();
  const member = useSession((state) => state.session?.member);
  const { screen, id } = usePlace();
  const title = `${t(member ? `console.${screen}` : 'console.name')} · ${t('ui.appName')}`;

  useEffect(() => {
    document.documentElement.lang = language;
    document.title = title;
  }, [language, title]);

  if (!member) return <SignIn />;
  return (
    <div className="flex min-h-dvh flex-col lg:h-dvh lg:flex-row">
      <Sidebar member={member} screen={screen} />
      {screen === 'kyc' ? <KycQueue caseId={id} /> : <ContentEditor insightId={id} />}
    </div>
  );
}

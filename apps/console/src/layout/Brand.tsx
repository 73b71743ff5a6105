import { useT } from '../i18n';

export function Brand() {
  const t = useT();
  return (
    <div className="flex items-center gap-item">
      <img src={`${import.meta.env.BASE_URL}icon.svg`} alt="" className="size-10" />
      <div>
        <p className="font-body-strong text-row">{t('ui.appName')}</p>
        <p className="text-fine text-ink-quiet">{t('console.name')}</p>
      </div>
    </div>
  );
}

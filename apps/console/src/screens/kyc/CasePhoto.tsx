import type { KycImageKind } from '@sft/contract';
import { useState } from 'react';
import { useKycImage } from '../../api/kyc';
import { useT } from '../../i18n';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Loaded } from '../../ui/Loaded';

export function CasePhoto({ caseId, kind }: { caseId: string; kind: KycImageKind }) {
  const t = useT();
  const [enlarged, setEnlarged] = useState(false);
  const name = t(`console.${kind}`);

  return (
    <figure>
      <figcaption className="mb-1.5 font-body-medium text-note">{name}</figcaption>
      <Loaded query={useKycImage(caseId, kind)}>
        {(source) => (
          <>
            <button
              type="button"
              aria-label={t('console.enlarge', { name })}
              onClick={() => setEnlarged(true)}
              className="block w-full cursor-zoom-in overflow-hidden rounded-panel bg-well"
            >
              <img src={source} alt={name} className="h-60 w-full object-contain" />
            </button>
            {enlarged && (
              <Dialog wide title={name} onClose={() => setEnlarged(false)}>
                <img src={source} alt={name} className="mb-4 h-[68dvh] w-full object-contain" />
                <Button className="w-full" onClick={() => setEnlarged(false)}>
                  {t('ui.close')}
                </Button>
              </Dialog>
            )}
          </>
        )}
      </Loaded>
    </figure>
  );
}

import type { KycCase } from '@sft/contract';
import { findBank, formatDate, formatNationalId, formatPhone } from '@sft/domain';
import { clsx } from 'clsx';
import { useLanguage, useT } from '../../i18n';

interface Fact {
  label: string;
  value: string | null | undefined;
  figure?: boolean;
}

function FactGroup({ title, facts }: { title: string; facts: Fact[] }) {
  const known = facts.filter((fact) => fact.value);
  if (known.length === 0) return null;
  return (
    <section className="rounded-panel bg-well p-5">
      <h3 className="mb-3 font-body-medium text-section">{title}</h3>
      <dl className="flex flex-col gap-2">
        {known.map(({ label, value, figure }) => (
          <div key={label} className="flex justify-between gap-6">
            <dt className="shrink-0 text-ink-quiet">{label}</dt>
            <dd
              className={clsx(
                'min-w-0 break-words text-right',
                figure ? 'font-figure' : 'font-body-medium',
              )}
            >
              {value}
            </dd>
          </div>
        ))}
      </dl>
    </section>
  );
}

export function CaseFacts({ kycCase }: { kycCase: KycCase }) {
  const t = useT();
  const language = useLanguage();
  const { details, phone, newPhone, email, riskLevel, bankAccount } = kycCase;
  const bankName =
    bankAccount && (findBank(bankAccount.bankCode)?.name[language] ?? bankAccount.bankCode);

  return (
    <div className="grid gap-4 xl:grid-cols-2">
      <FactGroup
        title={t('console.identity')}
        facts={[
          { label: t('console.firstName'), value: details?.firstName },
          { label: t('console.lastName'), value: details?.lastName },
          {
            label: t('console.nationalId'),
            value: details && formatNationalId(details.nationalId),
            figure: true,
          },
          {
            label: t('console.birthDate'),
            value: details && formatDate(details.birthDate, language),
          },
          { label: t('console.address'), value: details?.address },
        ]}
      />
      <FactGroup
        title={t('console.account')}
        facts={[
          { label: t('console.phone'), value: phone && formatPhone(phone), figure: true },
          { label: t('console.newPhone'), value: newPhone && formatPhone(newPhone), figure: true },
          { label: t('console.email'), value: email },
          {
            label: t('console.riskLevel'),
            value: riskLevel ? t('console.levelOfFive', { level: riskLevel }) : null,
          },
          {
            label: t(kycCase.kind === 'bank_change' ? 'console.newBank' : 'console.bank'),
            value: bankName,
          },
          { label: t('console.accountNumber'), value: bankAccount?.accountNumber, figure: true },
        ]}
      />
    </div>
  );
}

import type { BankAccount } from '@sft/contract';
import { BANKS, findBank } from '@sft/domain';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { useState } from 'react';
import { View } from 'react-native';
import { Field, FieldError, Icon, RadioCard, Sheet, Tap, Text } from '@/components/ui';
import { useLanguage, useT } from '@/i18n';

interface BankAccountFieldsProps {
  value: BankAccount;
  onChange: (value: BankAccount) => void;
  errorOf: (field: keyof BankAccount) => string | undefined;
}

export function BankAccountFields({ value, onChange, errorOf }: BankAccountFieldsProps) {
  const t = useT();
  const language = useLanguage();
  const [choosing, setChoosing] = useState(false);
  const bank = findBank(value.bankCode);
  const bankError = errorOf('bankCode');
  return (
    <>
      <View className="gap-1.5">
        <Text variant="label" tone="ink-soft">
          {t('kyc.bank')}
        </Text>
        <Tap
          className={`flex-row items-center gap-2 rounded-field border bg-well p-4 ${bankError ? 'border-loss' : 'border-edge'}`}
          onPress={() => setChoosing(true)}
        >
          <Text tone={bank ? 'ink' : 'ink-quiet'} className="flex-1">
            {bank?.name[language] ?? t('kyc.chooseBank')}
          </Text>
          <Icon icon={CaretDownIcon} tone="ink-quiet" size={18} />
        </Tap>
        <FieldError message={bankError} />
      </View>
      <Field
        label={t('kyc.accountNumber')}
        hint={bank && t('kyc.accountDigits', { digits: bank.accountDigits })}
        error={errorOf('accountNumber')}
        value={value.accountNumber}
        onChangeText={(accountNumber) => onChange({ ...value, accountNumber })}
        inputMode="numeric"
        maxLength={32}
      />
      <Sheet open={choosing} onClose={() => setChoosing(false)} title={t('kyc.chooseBank')}>
        <View role="radiogroup" aria-label={t('kyc.bank')} className="gap-2">
          {BANKS.map(({ code, name, shortName }) => (
            <RadioCard
              key={code}
              title={name[language]}
              hint={shortName}
              selected={code === value.bankCode}
              onPress={() => {
                onChange({ ...value, bankCode: code });
                setChoosing(false);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

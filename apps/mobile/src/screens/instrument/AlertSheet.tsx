import {
  alertRequestSchema,
  refusalOfIssue,
  type AlertCondition,
  type Instrument,
} from '@sft/contract';
import { CURRENCY_SIGNS, dec, formatUnitPrice } from '@sft/domain';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { View } from 'react-native';
import { useAlerts, useCreateAlert, useRemoveAlert } from '@/api/hooks/alerts';
import { useQuotePart } from '@/api/stream';
import { alertText } from '@/components/finance';
import { AmountDisplay, Keypad, useTypedNumber } from '@/components/keypad';
import {
  Button,
  IconButton,
  ListRow,
  Segmented,
  Sheet,
  showToast,
  Text,
  useFailureToast,
} from '@/components/ui';
import { useFailureText, useT } from '@/i18n';

const PRICE_DECIMALS = 4;

interface AlertSheetProps {
  instrument: Instrument;
  open: boolean;
  onClose: () => void;
}

export function AlertSheet({ instrument, open, onClose }: AlertSheetProps) {
  const t = useT();
  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t('instrument.alertTitle', { symbol: instrument.symbol })}
    >
      <NewAlert instrument={instrument} onSaved={onClose} />
      <ActiveAlerts instrument={instrument} />
    </Sheet>
  );
}

function NewAlert({ instrument, onSaved }: { instrument: Instrument; onSaved: () => void }) {
  const t = useT();
  const failureText = useFailureText();
  const create = useCreateAlert();
  const price = useTypedNumber({ decimals: PRICE_DECIMALS });
  const last = useQuotePart(instrument, (quote) => quote.price);
  const [chosen, setChosen] = useState<AlertCondition>();

  const instrumentId = instrument.id;
  const typed = alertRequestSchema.shape.price.safeParse(price.text);
  const [issue] = typed.error?.issues ?? [];
  const side = typed.data && last ? dec(typed.data).cmp(last) : undefined;
  const condition = chosen ?? (side === -1 ? 'below' : 'above');
  const isAlreadyMet = side !== undefined && side !== (condition === 'above' ? 1 : -1);
  const failure = create.error ?? (issue && /[1-9]/.test(price.text) && refusalOfIssue(issue));

  function save() {
    if (!typed.success) return;
    create.mutate(
      { instrumentId, condition, price: typed.data },
      {
        onSuccess() {
          showToast(t('instrument.alertSaved'), 'success');
          onSaved();
        },
      },
    );
  }

  return (
    <View className="gap-item">
      <Segmented
        label={t('instrument.alertCondition')}
        options={(['above', 'below'] as const).map((value) => ({
          value,
          label: t(`instrument.alert_${value}`),
        }))}
        value={condition}
        onChange={setChosen}
      />
      <AmountDisplay
        text={price.text}
        prefix={CURRENCY_SIGNS[instrument.currency]}
        unit={
          last &&
          t(isAlreadyMet ? 'instrument.alertAlreadyMet' : 'instrument.alertLast', {
            price: formatUnitPrice(last, instrument.currency, instrument.assetClass),
          })
        }
        error={failure ? failureText(failure) : null}
      />
      <Keypad compact decimal onKey={price.press} />
      <Button
        label={t('instrument.saveAlert')}
        disabled={!typed.success}
        busy={create.isPending}
        onPress={save}
      />
    </View>
  );
}

function ActiveAlerts({ instrument }: { instrument: Instrument }) {
  const t = useT();
  const onError = useFailureToast();
  const remove = useRemoveAlert();
  const pages = useAlerts(instrument.id).data?.pages ?? [];
  const alerts = pages.flatMap((page) => page.items).filter((alert) => alert.active);
  if (alerts.length === 0) return null;
  return (
    <View>
      <Text variant="label" tone="ink-quiet">
        {t('instrument.activeAlerts')}
      </Text>
      {alerts.map((alert) => {
        const title = alertText(t, alert);
        return (
          <ListRow
            key={alert.id}
            title={title}
            trailing={
              <IconButton
                icon={TrashIcon}
                label={t('instrument.removeAlert', { alert: title })}
                onPress={() =>
                  remove.mutate(alert.id, {
                    onError,
                  })
                }
              />
            }
          />
        );
      })}
    </View>
  );
}

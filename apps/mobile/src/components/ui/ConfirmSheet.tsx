import { useT } from '@/i18n';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  danger?: boolean;
  busy?: boolean;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { message, confirmLabel, cancelLabel, onConfirm, danger, busy, children, ...sheet } = props;
  const t = useT();
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={danger ? 'danger' : 'primary'}
            busy={busy}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('ui.notNow')}
            variant="secondary"
            onPress={sheet.onClose}
          />
        </>
      }
    >
      <Text tone="ink-soft">{message}</Text>
      {children}
    </Sheet>
  );
}

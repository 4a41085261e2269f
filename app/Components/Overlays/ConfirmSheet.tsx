import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { Button } from '@Components/Controls/Button';
import { SPACING } from '@Constants/layout';

import { Sheet, type SheetVisibility } from './Sheet';

interface ConfirmSheetProps extends SheetVisibility {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();

  function confirmAction(): void {
    sheetProps.onClose();
    onConfirm();
  }

  return (
    <Sheet {...sheetProps}>
      <AppText color="textSecondary" style={{ marginBottom: SPACING.sm }}>
        {message}
      </AppText>
      <Button variant="destructive" label={confirmLabel} onPress={confirmAction} />
      <Button
        variant="secondary"
        label={cancelLabel ?? t('actions.cancel')}
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}

import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@Components/Overlays/ConfirmSheet';

interface DiscardGuardProps {
  hasChanges: boolean;
  /** Set after the form is saved or its subject is deleted: the screen closes without asking. */
  isFinished: boolean;
  /** Replaces the default question about typed input. */
  texts?: { title: string; message: string; confirmLabel: string; cancelLabel: string };
}

/** Asks before a back button or gesture discards a form's input. */
export function DiscardGuard({ hasChanges, isFinished, texts }: DiscardGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !isFinished, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      {...texts}
      onClose={() => setBlockedAction(null)}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}

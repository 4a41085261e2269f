import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type HostInstance, View } from 'react-native';

import { AppText } from '@Components/AppText';
import { IconButton } from '@Components/Controls/IconButton';
import { Touchable } from '@Components/Controls/Touchable';
import { RADIUS, SPACING } from '@Constants/layout';
import { useServices } from '@Contexts/ServicesContext';
import { createStyles } from '@Contexts/ThemeContext';
import { dismissToast, type Toast } from '@Utils/toast';

const ACTION_DURATION_MS = 8000;
/** Exceeds the delay after which a closed sheet returns the focus to its opener. */
const FOCUS_DELAY_MS = 600;

export function ToastCard({ toast: { id, message, action } }: { toast: Toast }): ReactNode {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const { accessibility } = useServices();
  const messageRef = useRef<HostInstance>(null);

  useEffect(() => {
    if (!action) return;
    const dismissTimer = setTimeout(() => dismissToast(id), ACTION_DURATION_MS);
    // The toast is last in the focus order, so it would time out before a screen reader reached it.
    const focusTimer = setTimeout(() => {
      if (messageRef.current) accessibility.focusElement(messageRef.current);
    }, FOCUS_DELAY_MS);
    return () => {
      clearTimeout(dismissTimer);
      clearTimeout(focusTimer);
    };
  }, [accessibility, action, id]);

  function runAction(): void {
    dismissToast(id);
    action?.onPress();
  }

  return (
    <View style={styles.toast}>
      <AppText
        ref={messageRef}
        accessible
        accessibilityHint={action && t('toastActionHint', { label: action.label })}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <View style={styles.buttons}>
          <Touchable accessibilityHint={message} onPress={runAction} style={styles.action}>
            <AppText variant="label" color="accentText">
              {action.label}
            </AppText>
          </Touchable>
          <IconButton
            variant="plain"
            icon="close"
            label={t('toastDismiss')}
            onPress={() => dismissToast(id)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, outline, textScale }) => ({
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.3)',
    ...outline,
  },
  // The buttons move to a second line when they leave the message less than `flexBasis`.
  message: { flexGrow: 1, flexBasis: 120 * textScale, paddingVertical: SPACING.md },
  buttons: { flexDirection: 'row', gap: SPACING.xs, marginRight: -SPACING.md },
  action: { justifyContent: 'center' },
}));

import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type HostInstance, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { CONTENT_COLUMN, RADIUS, SPACING } from '@Constants/layout';
import { useServices } from '@Contexts/ServicesContext';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import type { ToastAction } from '@Utils/toast';

/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 92;
/** Exceeds the delay after which a closed sheet returns the focus to its opener. */
const FOCUS_DELAY_MS = 600;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

function MessageToast({
  text1,
  isVisible,
  hide,
  props: { action },
}: ToastConfigParams<{ action?: ToastAction }>): ReactNode {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const { accessibility } = useServices();
  const messageRef = useRef<HostInstance>(null);

  // The toast is last in the focus order, so it would time out before a screen reader reached it.
  useEffect(() => {
    if (!isVisible || !action) return;
    const timer = setTimeout(() => {
      if (messageRef.current) accessibility.focusElement(messageRef.current);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [accessibility, action, isVisible]);

  // The library keeps a hidden toast mounted, where a screen reader could still reach its action.
  if (!isVisible) return null;

  function runAction(): void {
    hide();
    action?.onPress();
  }

  return (
    <View style={CONTENT_COLUMN}>
      <View style={styles.toast}>
        <AppText
          ref={messageRef}
          accessible
          accessibilityHint={action && t('toastActionHint', { label: action.label })}
          style={styles.message}
        >
          {text1}
        </AppText>
        {action && (
          <Touchable onPress={runAction} style={styles.action}>
            <AppText variant="label" color="accentText">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { message: (params) => <MessageToast {...params} /> };

/** Renders the messages of `showToast`. */
export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { isMotionReduced } = useTheme();
  return (
    <Toast
      config={TOAST_CONFIG}
      // The default type mounts an invisible, unlabeled control until the first message.
      type="message"
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      position="bottom"
      bottomOffset={bottom + BOTTOM_OFFSET}
    />
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.3)',
    ...outline,
  },
  message: { flex: 1, paddingVertical: SPACING.lg },
  action: { justifyContent: 'center' },
}));

import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, View, type ViewStyle } from 'react-native';
import Animated, { type AnimatedRef, useAnimatedRef } from 'react-native-reanimated';

import { CONTENT_COLUMN, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { useBottomInset } from '@Hooks/useBottomInset';
import { usePullToRefresh } from '@Hooks/usePullToRefresh';
import { ScrollRevealContext, useScrollReveal } from '@Hooks/useScrollReveal';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenFrameProps extends ScreenHeaderProps, PropsWithChildren {
  /** The main action. It stays above the keyboard and the tab bar. */
  footer?: ReactNode;
}

interface ScrollProps extends PropsWithChildren {
  isRefreshable?: boolean;
  scrollRef?: AnimatedRef<Animated.ScrollView>;
}

/** Returns the margins of scrolling content, including room for the tab bar. */
export function useContentStyle({ hasFooter = false } = {}): ViewStyle {
  const bottomInset = useBottomInset();
  return { ...CONTENT_COLUMN, paddingBottom: SPACING.lg + (hasFooter ? 0 : bottomInset) };
}

/** A screen whose child does its own scrolling, such as `ScreenList` or `ScreenScrollView`. */
export function ScreenFrame({ children, footer, ...headerProps }: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    // An edge-to-edge Android window does not resize, so both platforms need the padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? -bottomInset : 0}
      style={styles.screen}
    >
      <ScreenHeader {...headerProps} />
      <View style={styles.body}>{children}</View>
      {footer ? <View style={[styles.footer, { marginBottom: bottomInset }]}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

/** Fills a `ScreenFrame`. Unlike a `ScreenList`, it lets an empty state center itself. */
export function ScreenScrollView({
  children,
  hasFooter,
  isRefreshable,
  scrollRef,
}: ScrollProps & { hasFooter?: boolean }): ReactNode {
  const styles = useStyles();
  const contentStyle = useContentStyle({ hasFooter });
  const refreshProps = usePullToRefresh();
  const defaultRef = useAnimatedRef<Animated.ScrollView>();
  const ref = scrollRef ?? defaultRef;
  const scrollReveal = useScrollReveal(ref, hasFooter);
  return (
    <Animated.ScrollView
      ref={ref}
      onLayout={scrollReveal.revealFocusedField}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, styles.content]}
      refreshControl={isRefreshable ? <RefreshControl {...refreshProps} /> : undefined}
    >
      <ScrollRevealContext value={scrollReveal}>{children}</ScrollRevealContext>
    </Animated.ScrollView>
  );
}

export function Screen({
  children,
  isRefreshable,
  scrollRef,
  ...frameProps
}: ScreenFrameProps & ScrollProps): ReactNode {
  return (
    <ScreenFrame {...frameProps}>
      <ScreenScrollView
        hasFooter={Boolean(frameProps.footer)}
        isRefreshable={isRefreshable}
        scrollRef={scrollRef}
      >
        {children}
      </ScreenScrollView>
    </ScreenFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.xs },
  footer: { ...CONTENT_COLUMN, gap: SPACING.sm, paddingVertical: SPACING.md },
}));

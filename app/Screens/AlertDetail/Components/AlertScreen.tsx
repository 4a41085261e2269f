import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { AlertAppearance } from '@Components/Alerts/alertAppearance';
import { getContentColor } from '@Components/AppText';
import { IconButton } from '@Components/Controls/IconButton';
import { useContentStyle } from '@Components/Layout/Screen';
import { SystemBarStyle } from '@Components/Layout/SystemBarStyle';
import { CONTENT_COLUMN, RADIUS, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { usePullToRefresh } from '@Hooks/usePullToRefresh';

const BUTTON_ALPHA_HEX = '24';

interface AlertScreenProps extends PropsWithChildren {
  appearance: AlertAppearance;
  /** Continues the colored header, and scrolls with `children`. */
  summary: ReactNode;
  onBack: () => void;
  onShare: (() => void) | undefined;
}

export function AlertScreen({
  appearance: { surface, textColor },
  summary,
  onBack,
  onShare,
  children,
}: AlertScreenProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const contentStyle = useContentStyle();
  const refreshProps = usePullToRefresh();
  const color = getContentColor(useTheme(), textColor);
  const buttonProps = { color: textColor, style: { backgroundColor: color + BUTTON_ALPHA_HEX } };

  return (
    <View style={styles.screen}>
      {textColor === 'onAccent' && <SystemBarStyle statusBar="light" />}
      {textColor === 'onFill' && <SystemBarStyle statusBar="dark" />}
      <View style={[styles.overscrollBackdrop, surface]} />
      <View style={[styles.toolbar, { paddingTop: top + SPACING.sm }]}>
        <IconButton
          {...buttonProps}
          icon="chevron-back"
          label={t('actions.back')}
          onPress={onBack}
        />
        {onShare && (
          <IconButton
            {...buttonProps}
            icon="share-outline"
            label={t('actions.share')}
            onPress={onShare}
          />
        )}
      </View>
      <ScrollView
        contentContainerStyle={styles.scrollContent}
        refreshControl={<RefreshControl {...refreshProps} tintColor={color} />}
      >
        <View style={[styles.header, surface]}>
          <View style={styles.summary}>{summary}</View>
        </View>
        <View style={[contentStyle, styles.cards]}>{children}</View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // Visible behind the toolbar, and behind the refresh indicator when iOS pulls the content down.
  overscrollBackdrop: { position: 'absolute', top: 0, right: 0, left: 0, height: '50%' },
  toolbar: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingBottom: SPACING.sm,
  },
  scrollContent: { flexGrow: 1, backgroundColor: colors.background },
  header: {
    borderBottomWidth: 3,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  summary: { ...CONTENT_COLUMN, gap: 2, paddingTop: SPACING.xs, paddingBottom: SPACING.lg + 2 },
  cards: { gap: SPACING.md, paddingTop: SPACING.md },
}));

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useIsCompactLayout } from '@Hooks/Radar/useIsCompactLayout';

import { FLOATING_SHADOW, MAX_PANEL_WIDTH } from './styles';

interface MapTitleButtonProps {
  title: string;
  /** Omitted in the compact layout. */
  detail: string;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
}

export function MapTitleButton({ title, detail, label, onPress }: MapTitleButtonProps): ReactNode {
  const { t } = useTranslation('radar');
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const isCompact = useIsCompactLayout();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <AppText variant={isLargeText ? 'captionStrong' : 'label'} numberOfLines={1}>
        {title}
        {!isCompact && <AppText color="textSecondary">{t('titleDetail', { detail })}</AppText>}
      </AppText>
      <Icon name="chevron-down" size={18} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  button: {
    flex: 1,
    maxWidth: MAX_PANEL_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md + 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    ...FLOATING_SHADOW,
    ...outline,
  },
}));

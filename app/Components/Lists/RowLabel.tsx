import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { IconSquare } from '@Components/IconSquare';
import type { Hue } from '@Constants/colors';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { useIsNarrowLayout } from '@Hooks/useIsNarrowLayout';
import type { IconName } from '@Types/icon';

export interface RowLabelProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  hue?: Hue;
}

export function RowLabel({ title, subtitle, icon, hue }: RowLabelProps): ReactNode {
  const styles = useStyles();
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <View style={styles.label}>
      {icon && !isNarrowLayout && <IconSquare icon={icon} hue={hue} />}
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  label: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
}));

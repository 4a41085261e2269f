import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HazardIcon } from '@Components/Alerts/HazardIcon';
import type { Hue } from '@Constants/colors';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import type { IconName } from '@Types/icon';
import type { StormReport } from '@Types/outlook';
import type { HazardFamily } from '@Utils/Alerts/hazardFamily';

import { Icon } from '../Icon';

type ReportSymbol = { hue: Hue } & ({ family: HazardFamily } | { icon: IconName });

const ICON_SIZE = 16;
const SYMBOLS: Record<StormReport['kind'], ReportSymbol> = {
  tornado: { hue: 'red', family: 'tornado' },
  hail: { hue: 'teal', icon: 'ellipse' },
  wind: { hue: 'orange', family: 'wind' },
  flood: { hue: 'blue', family: 'flood' },
  winter: { hue: 'purple', family: 'winter' },
  rain: { hue: 'indigo', icon: 'water' },
  other: { hue: 'gray', icon: 'alert' },
};

export function StormReportIcon({ kind }: Pick<StormReport, 'kind'>): ReactNode {
  const styles = useStyles();
  const { hues } = useTheme();
  // A newer server can send another kind.
  const symbol = SYMBOLS[kind] ?? SYMBOLS.other;
  return (
    <View style={[styles.circle, { backgroundColor: hues[symbol.hue].fill }]}>
      {'icon' in symbol ? (
        <Icon isFixedSize name={symbol.icon} size={ICON_SIZE} color="onFill" />
      ) : (
        <HazardIcon isFixedSize family={symbol.family} size={ICON_SIZE} color="onFill" />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  circle: {
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.onFill,
  },
}));

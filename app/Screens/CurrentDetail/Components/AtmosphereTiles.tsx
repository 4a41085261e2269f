import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconSquare } from '@Components/IconSquare';
import { Card } from '@Components/Layout/Card';
import { WrapRow } from '@Components/Layout/WrapRow';
import { Metric } from '@Components/Metric';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { useUnits } from '@Hooks/useUnits';
import type { CurrentObs } from '@Types/forecast';
import { formatDistance, formatPercent, formatPressure } from '@Utils/unitFormat';

import { formatUvIndex } from '../formatUvIndex';

export function AtmosphereTiles({ current }: { current: CurrentObs }): ReactNode {
  const { t } = useTranslation(['currentDetail', 'weather']);
  const styles = useStyles();
  const units = useUnits();
  const tiles = [
    {
      icon: 'speedometer',
      hue: 'purple',
      label: t('pressure'),
      value: formatPressure(current.pressureHpa, units),
    },
    {
      icon: 'eye',
      hue: 'teal',
      label: t('visibility'),
      value: formatDistance(current.visibilityM, units),
    },
    { icon: 'sunny', hue: 'yellow', label: t('uvIndex'), value: formatUvIndex(current.uvIndex) },
    {
      icon: 'cloud',
      hue: 'blue',
      label: t('weather:cloudCover'),
      value: formatPercent(current.cloudPct),
    },
  ] as const;

  return (
    <WrapRow variant="tiles">
      {tiles.map(({ icon, hue, label, value }) => (
        <Card key={label} style={styles.tile}>
          <IconSquare icon={icon} hue={hue} />
          <Metric label={label} value={value} />
        </Card>
      ))}
    </WrapRow>
  );
}

const useStyles = createStyles(({ textScale }) => ({
  tile: { flexGrow: 1, flexBasis: 130 * textScale, gap: SPACING.sm },
}));

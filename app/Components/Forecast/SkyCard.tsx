import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';

import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { useSkyGradient } from '@Hooks/Forecast/useSkyGradient';
import type { Forecast } from '@Types/forecast';

import { CurrentConditions } from './CurrentConditions';

export function SkyCard({ forecast }: { forecast: Forecast }): ReactNode {
  const styles = useStyles();
  return (
    <LinearGradient colors={useSkyGradient(forecast)} style={styles.card}>
      <CurrentConditions forecast={forecast} />
    </LinearGradient>
  );
}

const useStyles = createStyles(({ outline }) => ({
  card: { padding: SPACING.lg, borderRadius: RADIUS.card, ...outline },
}));

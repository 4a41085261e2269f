import type { PropsWithChildren, ReactNode } from 'react';

import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { Icon, type IconName } from '@Components/Icon';
import { RadarIllustration } from '@Components/States/RadarIllustration';
import { WrapRow } from '@Components/WrapRow';
import type { Hue } from '@Constants/colors';
import { useTheme } from '@Contexts/ThemeContext';

import { useIsShortLayout } from '../hooks/useIsShortLayout';
import { useStyles } from '../styles';

interface ResultCardProps extends PropsWithChildren {
  icon: IconName;
  hue: Hue;
  explanation: string;
}

export function ResultCard({ icon, hue, explanation, children }: ResultCardProps): ReactNode {
  const styles = useStyles();
  const { hues } = useTheme();
  const isShortLayout = useIsShortLayout();
  return (
    <Card>
      {!isShortLayout && (
        <RadarIllustration size={96} color={hues[hue].text}>
          <Icon name={icon} size={36} color={hue} />
        </RadarIllustration>
      )}
      <WrapRow variant="tiles">{children}</WrapRow>
      <AppText variant="caption" color="textSecondary" style={styles.centeredText}>
        {explanation}
      </AppText>
    </Card>
  );
}

import type { PropsWithChildren, ReactNode } from 'react';

import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { Card } from '@Components/Layout/Card';
import { WrapRow } from '@Components/Layout/WrapRow';
import { RadarIllustration } from '@Components/States/RadarIllustration';
import type { Hue } from '@Constants/colors';
import { useTheme } from '@Contexts/ThemeContext';
import type { IconName } from '@Types/icon';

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

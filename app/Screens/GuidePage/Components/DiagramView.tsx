import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '@Components/AppText';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import type { GuideDiagramId } from '@Types/guide';

import { DIAGRAMS } from '../Diagrams/diagrams';
import { NumberLabel, TextLabel } from './DiagramLabels';

/** The content width of a card on a 320-point screen, where one unit is one point. */
const VIEW_BOX_WIDTH = 256;
const VIEW_BOX_HEIGHT = 160;

/** Large text does not fit in the drawing, so its labels become numbers with a legend. */
export function DiagramView({ diagramId }: { diagramId: GuideDiagramId }): ReactNode {
  const { t } = useTranslation('guide');
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const { drawing, labels } = DIAGRAMS[diagramId];
  const texts: Record<string, string> = t(`diagrams.${diagramId}.labels`, { returnObjects: true });
  return (
    <View
      accessible
      role="img"
      aria-label={t(`diagrams.${diagramId}.description`)}
      style={styles.figure}
    >
      <View style={styles.canvas}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}>
          {drawing}
          {Object.entries(labels).map(([key, label], index) =>
            isLargeText ? (
              <NumberLabel key={key} {...label} number={index + 1} />
            ) : (
              <TextLabel key={key} {...label} text={texts[key]} />
            ),
          )}
        </Svg>
      </View>
      {isLargeText &&
        Object.entries(labels).map(([key, { color }], index) => (
          <AppText key={key} variant="captionStrong" color={color}>
            {index + 1}. {texts[key]}
          </AppText>
        ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  figure: { width: '100%', maxWidth: 380, alignSelf: 'center', gap: SPACING.xs },
  canvas: {
    aspectRatio: VIEW_BOX_WIDTH / VIEW_BOX_HEIGHT,
    borderRadius: RADIUS.input,
    backgroundColor: colors.background,
    overflow: 'hidden',
    ...outline,
  },
}));

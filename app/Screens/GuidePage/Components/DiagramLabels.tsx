import type { ReactNode } from 'react';
import { Circle, Text } from 'react-native-svg';

import { getContentColor } from '@Components/AppText';
import { TEXT_VARIANTS } from '@Constants/typography';
import { useTheme } from '@Contexts/ThemeContext';

import type { DiagramLabel } from '../Diagrams/types';

/** The distance from the vertical center of text to its baseline, per unit of font size. */
const BASELINE_RATIO = 0.35;

type TextLabelProps = DiagramLabel & { text: ReactNode; fontSize?: number };

export function TextLabel({
  x,
  y,
  color = 'textPrimary',
  text,
  fontSize = TEXT_VARIANTS.axis.fontSize,
}: TextLabelProps): ReactNode {
  const theme = useTheme();
  return (
    <Text
      x={x}
      y={y + fontSize * BASELINE_RATIO}
      textAnchor="middle"
      fontFamily={TEXT_VARIANTS.captionStrong.fontFamily}
      fontSize={fontSize}
      fill={getContentColor(theme, color)}
    >
      {text}
    </Text>
  );
}

export function NumberLabel({
  x,
  y,
  color = 'textPrimary',
  number,
}: DiagramLabel & { number: number }): ReactNode {
  const theme = useTheme();
  return (
    <>
      <Circle cx={x} cy={y} r={10} fill={getContentColor(theme, color)} />
      <TextLabel
        x={x}
        y={y}
        color="background"
        text={number}
        fontSize={TEXT_VARIANTS.heading.fontSize}
      />
    </>
  );
}

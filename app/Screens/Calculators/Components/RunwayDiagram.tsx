import type { ReactNode } from 'react';
import { View } from 'react-native';
import { G, Line, Path, Rect, Text } from 'react-native-svg';

import { CompassRose } from '@Components/CompassRose';
import { useTheme } from '@Contexts/ThemeContext';

import { useIsShortLayout } from '../hooks/useIsShortLayout';

const SIZE = 208;
const SMALL_SIZE = 128;
const RUNWAY_COLOR = '#4A4E51';

interface RunwayDiagramProps {
  headingDeg: number | undefined;
  windDirectionDeg: number | undefined;
  /** Known only for a station's runway: it cannot be derived from a true heading. */
  runwayId: string | undefined;
}

/** Both shapes are drawn for north and then rotated. */
export function RunwayDiagram({
  headingDeg,
  windDirectionDeg,
  runwayId,
}: RunwayDiagramProps): ReactNode {
  const { colors, text } = useTheme();
  const size = useIsShortLayout() ? SMALL_SIZE : SIZE;
  return (
    <View aria-hidden style={{ alignSelf: 'center' }}>
      <CompassRose size={size}>
        <G transform={`rotate(${headingDeg ?? 0})`} opacity={headingDeg === undefined ? 0.3 : 1}>
          <Rect x={-13} y={-62} width={26} height={124} rx={3} fill={RUNWAY_COLOR} />
          <Line y1={38} y2={-40} stroke={colors.onAccent} strokeWidth={1.5} strokeDasharray="8 6" />
          <Path d="M-6-47 0-54 6-47" fill="none" stroke={colors.onAccent} strokeWidth={2} />
          <Text
            y={56}
            fill={colors.onAccent}
            fontFamily={text.label.fontFamily}
            fontSize={11}
            textAnchor="middle"
          >
            {runwayId ?? ''}
          </Text>
        </G>
        {windDirectionDeg !== undefined && (
          <Path
            d="M-3-68h6v27h8L0-19-11-41h8Z"
            fill={colors.accentText}
            stroke={colors.background}
            strokeWidth={1.5}
            strokeLinejoin="round"
            transform={`rotate(${windDirectionDeg})`}
          />
        )}
      </CompassRose>
    </View>
  );
}

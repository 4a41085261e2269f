import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useNow } from '@Contexts/NowContext';
import { useTheme } from '@Contexts/ThemeContext';
import { computeMoonState } from '@Utils/Forecast/moon';
import { formatMonthAndDay } from '@Utils/timeFormat';
import { getLocalDate } from '@Utils/timeZones';
import { formatPercent } from '@Utils/unitFormat';

import { DetailTile } from './DetailTile';
import type { ForecastTileProps } from './tileProps';

const SIZE = 48;
const RADIUS = 24;
const CRATERS = [
  { cx: -8, cy: -9, r: 5 },
  { cx: 9, cy: -3, r: 3.5 },
  { cx: -2, cy: 10, r: 4.5 },
  { cx: 12, cy: 11, r: 2 },
];

function MoonDisc({
  litFraction,
  isLitOnRight,
}: {
  litFraction: number;
  isLitOnRight: boolean;
}): ReactNode {
  const size = SIZE * useTheme().iconScale;
  // The terminator is half an ellipse, which bulges toward the lit limb for a crescent.
  const terminatorRadius = RADIUS * Math.abs(2 * litFraction - 1);
  const limb = `M0 ${-RADIUS}A${RADIUS} ${RADIUS} 0 0 1 0 ${RADIUS}`;
  const terminator = `A${terminatorRadius} ${RADIUS} 0 0 ${litFraction > 0.5 ? 1 : 0} 0 ${-RADIUS}`;
  return (
    <Svg width={size} height={size} viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}>
      <Circle r={RADIUS} fill="#4B5578" />
      <Path d={limb + terminator} fill="#F6F1DC" transform={`scale(${isLitOnRight ? 1 : -1} 1)`} />
      <G fill="#151D40" fillOpacity={0.13}>
        {CRATERS.map((crater) => (
          <Circle key={crater.cx} {...crater} />
        ))}
      </G>
    </Svg>
  );
}

export function MoonTile({ forecast, place, onPress }: ForecastTileProps): ReactNode {
  const { t } = useTranslation('currentDetail');
  const { litFraction, isWaxing, phaseName, nextFullOrNewMs } = computeMoonState(useNow());
  const nextKey = isWaxing ? 'moon.nextFull' : 'moon.nextNew';
  const isAtNextPhase = phaseName === (isWaxing ? 'full' : 'new');
  const isNorthern = place.lat >= 0;
  return (
    <DetailTile
      icon="moon-outline"
      title={t('moon.title')}
      value={`${formatPercent(litFraction * 100)} ${t('moon.lit')}`}
      isPictureSquare
      picture={<MoonDisc litFraction={litFraction} isLitOnRight={isWaxing === isNorthern} />}
      sentence={t(isAtNextPhase ? 'moon.phase' : nextKey, {
        phase: t(`moon.phases.${phaseName}`),
        date: formatMonthAndDay(getLocalDate(nextFullOrNewMs, forecast.timeZone)),
      })}
      onPress={onPress}
    />
  );
}

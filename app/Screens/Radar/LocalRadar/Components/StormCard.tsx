import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { QueryResult } from '@Api/useServerQuery';
import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { IconSquare } from '@Components/IconSquare';
import { FLOATING_SHADOW } from '@Components/Radar/styles';
import type { Hue } from '@Constants/colors';
import { RADIUS, SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useTimeFormat, useUnits } from '@Hooks/useUnits';
import type { IconName } from '@Types/icon';
import type { StormCells } from '@Types/localRadar';
import {
  formatCellMotion,
  formatCellTitle,
  formatOffset,
  getCellAppearance,
} from '@Utils/LocalRadar/stormCellFormat';
import { listTimedCells, selectFeaturedCell, type TimedCell } from '@Utils/LocalRadar/stormCells';
import { formatFailure } from '@Utils/requestFailure';
import { joinDetails } from '@Utils/text';
import { formatTime } from '@Utils/timeFormat';

import { type PlaceProps, useArrivalText } from '../hooks/useArrivalText';

interface SummaryRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  hue?: Hue;
  action?: { icon: IconName; onPress: () => void };
}

function SummaryRow({
  title,
  detail,
  icon = 'thunderstorm',
  hue = 'gray',
  action,
}: SummaryRowProps): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const label = joinDetails([title, detail]);
  const content = (
    <>
      {!isLargeText && <IconSquare icon={icon} hue={hue} isFilled={hue !== 'gray'} />}
      <View style={styles.text}>
        <AppText variant={isLargeText ? 'captionStrong' : 'label'} numberOfLines={1}>
          {title}
        </AppText>
        {/* With large text, a second line would cover the center of the map. */}
        {detail !== undefined && !isLargeText && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {detail}
          </AppText>
        )}
      </View>
      {action && <Icon name={action.icon} size={18} />}
    </>
  );
  return action ? (
    <Touchable aria-label={label} onPress={() => action.onPress()} style={styles.card}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="status" aria-label={label} style={styles.card}>
      {content}
    </View>
  );
}

interface StormCardProps extends PlaceProps {
  /** The newest cells, whichever frame the map shows. */
  query: QueryResult<StormCells>;
  /** The center of the map is so far from the site that a cell there can go undetected. */
  isDistant: boolean;
  onCellPress: (cell: TimedCell) => void;
}

export function StormCard({
  query,
  isDistant,
  onCellPress,
  ...placeProps
}: StormCardProps): ReactNode {
  const { t } = useTranslation('localRadar', { keyPrefix: 'cells' });
  const units = useUnits();
  const now = useNow();
  const timeFormat = useTimeFormat(placeProps.timeZone);
  const arrivalText = useArrivalText(placeProps);
  const { data, failure, isStale } = query;
  const cell = data && selectFeaturedCell(listTimedCells(data), placeProps.place, now);
  const isOutdated = failure !== null || isStale;

  if (!cell && isOutdated) {
    return (
      <SummaryRow
        icon="cloud-offline-outline"
        title={t('unavailable')}
        detail={
          failure === 'notFound'
            ? t('noAnalysis')
            : formatFailure({ ...query, failure: failure ?? 'provider' })
        }
        action={{ icon: 'refresh', onPress: query.refetch }}
      />
    );
  }
  if (!data) return <SummaryRow title={t('loading')} />;

  const time = formatTime(data.volumeTime, timeFormat);
  if (!cell && isDistant)
    return <SummaryRow icon="eye-off" title={t('unavailable')} detail={t('distant')} />;
  if (!cell) return <SummaryRow title={t('none')} detail={t('estimateTime', { time })} />;

  const caution = isOutdated ? t('outdated', { time }) : !data.isComplete && t('incomplete');
  const arrival = arrivalText.formatPhrase(cell);
  return (
    <SummaryRow
      {...getCellAppearance(cell)}
      title={formatCellTitle(cell, units)}
      detail={
        caution ||
        joinDetails([
          formatCellMotion(cell, units),
          arrival ?? formatOffset(cell, placeProps.place, units),
        ])
      }
      action={{ icon: 'chevron-forward', onPress: () => onCellPress(cell) }}
    />
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm + 2,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    ...FLOATING_SHADOW,
    ...outline,
  },
  text: { flex: 1 },
}));

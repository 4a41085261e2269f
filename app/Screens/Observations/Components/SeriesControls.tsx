import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { ChipGroup } from '@Components/Controls/ChipGroup';
import { SegmentedControl } from '@Components/Controls/SegmentedControl';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { SPAN_OPTIONS_HOURS, type SpanHours } from '@Stores/observationsStore';

interface SeriesControlsProps {
  stationId: string | null;
  hours: SpanHours;
  onStationPress: () => void;
  onHoursChange: (hours: SpanHours) => void;
}

export function SeriesControls({
  stationId,
  hours,
  onStationPress,
  onHoursChange,
}: SeriesControlsProps): ReactNode {
  const { t } = useTranslation('observations');
  const styles = useStyles();
  const SpanControl = useTheme().isLargeText ? ChipGroup : SegmentedControl;
  return (
    <View style={styles.controls}>
      <Touchable
        aria-label={stationId ? t('station.change', { stationId }) : t('station.placeholder')}
        onPress={onStationPress}
        style={styles.stationButton}
      >
        <AppText variant="mono">{stationId ?? t('station.placeholder')}</AppText>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      <View style={styles.spanControl}>
        <SpanControl
          label={t('span.label')}
          options={SPAN_OPTIONS_HOURS}
          value={hours}
          getOptionLabel={(option) => t('span.option', { hours: option })}
          onChange={onHoursChange}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  stationButton: {
    flexGrow: 1,
    justifyContent: 'space-between',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.surface,
    borderRadius: RADIUS.pill,
    ...outline,
  },
  // The station button grows only when it is alone on its line.
  spanControl: { flexGrow: 1000, maxWidth: '100%' },
}));

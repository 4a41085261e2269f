import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Chip } from '@Components/Controls/Chip';
import { ChipGroup } from '@Components/Controls/ChipGroup';
import { ScrollRow } from '@Components/Layout/ScrollRow';
import { WrapRow } from '@Components/Layout/WrapRow';
import { HOUR_MS } from '@Constants/durations';
import { useNow } from '@Contexts/NowContext';
import { useDeviceTimeFormatter } from '@Hooks/Aviation/useDeviceTimeFormatter';
import { formatAltitude, formatZuluTime } from '@Utils/Aviation/aviationFormat';

import type { MapAdvisories } from '../hooks/useMapAdvisories';
import type { MapLayers } from '../mapLayers';

/** G-AIRMETs reach at most this far ahead. */
const HOUR_COUNT = 12;

interface AdvisoryControlsProps extends Pick<MapLayers, 'altitudeFt'> {
  advisories: MapAdvisories;
  time: number;
  onTimeChange: (time: number) => void;
  onAltitudePress: () => void;
  onListPress: () => void;
}

export function AdvisoryControls({
  advisories: { groups, summary },
  altitudeFt,
  time,
  onTimeChange,
  onAltitudePress,
  onListPress,
}: AdvisoryControlsProps): ReactNode {
  const { t } = useTranslation(['advisories', 'aviation']);
  const now = useNow();
  const formatDeviceTime = useDeviceTimeFormatter();
  const hourStart = now - (now % HOUR_MS);
  const hours = Array.from({ length: HOUR_COUNT }, (_, index) => hourStart + (index + 1) * HOUR_MS);

  return (
    <View>
      <ScrollRow>
        <ChipGroup
          label={t('map.time')}
          options={[now, ...hours]}
          value={time}
          getOptionLabel={(option) =>
            option === now ? t('aviation:now') : formatDeviceTime(option)
          }
          onChange={onTimeChange}
        />
      </ScrollRow>
      {time > now && (
        <AppText variant="caption">
          {t('map.laterTime', {
            time: t('aviation:deviceTime', { time: formatDeviceTime(time) }),
            zuluTime: formatZuluTime(time),
          })}
        </AppText>
      )}
      <WrapRow variant="justified">
        {summary !== undefined && groups.length > 0 ? (
          <Chip icon="warning" label={summary} onPress={onListPress} />
        ) : (
          <AppText variant="captionStrong">{summary}</AppText>
        )}
        <Chip
          icon="swap-vertical"
          label={altitudeFt === 'all' ? t('map.allAltitudes') : formatAltitude(altitudeFt)}
          onPress={onAltitudePress}
        />
      </WrapRow>
    </View>
  );
}

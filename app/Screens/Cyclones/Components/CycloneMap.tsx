import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HazardIcon } from '@Components/Alerts/HazardIcon';
import { Notice } from '@Components/Notice';
import { KeyedMap } from '@Components/Outlooks/KeyedMap';
import { MapKey } from '@Components/Outlooks/MapKey';
import { useNow } from '@Contexts/NowContext';
import { useTheme } from '@Contexts/ThemeContext';
import { useTimeFormat } from '@Hooks/useUnits';
import type { Cyclone } from '@Types/outlook';
import type { Place } from '@Types/place';
import { convertToPoints, convertToPositions, getPolygonParts } from '@Utils/Geo/geoJson';
import { getPolygonBounds } from '@Utils/Map/mapBounds';
import { formatDayAndTime } from '@Utils/timeFormat';

import { COASTAL_STYLES, normalizeCoastalKind } from '../cycloneAppearance';
import { WindDot } from './WindDot';

const CONE_ALPHA_HEX = '26';

export function CycloneMap({
  cyclone,
  place,
}: {
  cyclone: Cyclone;
  place: Place | undefined;
}): ReactNode {
  const { t } = useTranslation('outlooks', { keyPrefix: 'cyclones' });
  const { colors, hues } = useTheme();
  const now = useNow();
  const timeFormat = useTimeFormat();
  const { track, coastalAlerts } = cyclone;
  const parts = getPolygonParts(cyclone.cone);
  const bounds = getPolygonBounds([[convertToPositions(track)], ...parts]);
  if (!bounds) return null;

  const cone = {
    id: 'cone',
    label: t('cone'),
    parts,
    strokeColor: colors.textSecondary,
    strokeWidth: 1.5,
    fillColor: colors.textPrimary + CONE_ALPHA_HEX,
  };
  const coastalLines = COASTAL_STYLES.flatMap(({ kind, hue, width }) =>
    (coastalAlerts ?? [])
      .filter((alert) => normalizeCoastalKind(alert.kind) === kind)
      .map(({ line }, index) => ({
        id: `${kind}:${index}`,
        label: t(`coastal.${kind}`),
        points: convertToPoints(line),
        color: hues[hue].fill,
        width,
      })),
  );
  const coastalEntries = coastalLines.map(({ label, color }) => ({
    label,
    strokeColor: color,
    fillColor: color,
  }));
  const markers = track.map(({ time, windKt, lat, lon }, index) => ({
    id: `${cyclone.id}:${index}`,
    coordinates: { lat, lon },
    label: t('position', { time: formatDayAndTime(time, now, timeFormat) }),
    content: (
      <WindDot windKt={windKt}>
        {index === 0 && <HazardIcon isFixedSize family="tropical" color="onFill" size={18} />}
      </WindDot>
    ),
  }));

  return (
    <KeyedMap
      label={t('mapLabel', { name: cyclone.name })}
      camera={{ bounds }}
      place={place}
      polygons={[cone]}
      lines={[...coastalLines, { id: 'track', points: track, color: colors.textPrimary, width: 2 }]}
      markers={markers}
    >
      <MapKey entries={cyclone.cone ? [cone, ...coastalEntries] : coastalEntries} />
      {!cyclone.cone && <Notice isCompact message={t('coneUnavailable')} />}
      {!coastalAlerts && <Notice isCompact message={t('coastalUnavailable')} />}
    </KeyedMap>
  );
}

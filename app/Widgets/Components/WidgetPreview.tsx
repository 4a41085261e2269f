import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useAlertsQuery } from '@Api/Alerts/alertsQuery';
import { useForecastQuery } from '@Api/Forecast/forecastQuery';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { usePlaces } from '@Hooks/Places/usePlaces';
import type { WidgetOptions } from '@Stores/widgetsStore';
import type { Place } from '@Types/place';
import type { WidgetKind, WidgetSize } from '@Types/widget';
import { formatFailure } from '@Utils/requestFailure';

import { getFixedContent } from '../widgetContent';
import { TravelCanvas, type TravelPreviewProps } from './TravelCanvas';
import { WidgetCanvas } from './WidgetCanvas';

/** The size of a medium widget on a typical phone. */
const WIDGET_WIDTH = 334;
const WIDGET_HEIGHT = 168;

interface FixedCanvasProps {
  kind: WidgetKind;
  size: WidgetSize;
  place: Place;
}

function FixedCanvas({ kind, size, place }: FixedCanvasProps): ReactNode {
  const { t } = useTranslation();
  const query = useForecastQuery(place);
  const { data, isOffline } = query;
  const alerts = useAlertsQuery(place).data;
  const content = getFixedContent(kind, place, { forecast: data, alerts });
  const emptyMessage = isOffline ? formatFailure(query, content.emptyMessage) : t('states.loading');
  return <WidgetCanvas size={size} content={{ ...content, emptyMessage }} />;
}

interface WidgetPreviewProps extends TravelPreviewProps {
  options: WidgetOptions;
}

/** A widget with live data on a wallpaper. */
export function WidgetPreview({
  options: { kind, mode, placeId },
  ...travelProps
}: WidgetPreviewProps): ReactNode {
  const styles = useStyles();
  const { colors, hues, isDark, isHighContrast } = useTheme();
  const wallpaperTint = hues[isDark ? 'purple' : 'orange'].tint;
  const place = usePlaces().find(({ id }) => id === placeId);
  const maxWidth = useWindowDimensions().width - 2 * (SPACING.lg + SPACING.md);
  const width = Math.min(kind === 'current' ? WIDGET_HEIGHT : WIDGET_WIDTH, maxWidth);
  const size = { width, height: WIDGET_HEIGHT };

  return (
    <LinearGradient
      colors={[colors.accentTint, isHighContrast ? colors.accentTint : wallpaperTint]}
      start={[0, 0]}
      end={[1, 1]}
      style={styles.wallpaper}
    >
      {mode === 'travel' && <TravelCanvas kind={kind} size={size} {...travelProps} />}
      {mode === 'fixed' && place && <FixedCanvas kind={kind} size={size} place={place} />}
      {mode === 'fixed' && !place && (
        <WidgetCanvas size={size} content={getFixedContent(kind, undefined)} />
      )}
    </LinearGradient>
  );
}

const useStyles = createStyles(({ outline }) => ({
  wallpaper: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.card,
    ...outline,
  },
}));

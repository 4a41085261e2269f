import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@Components/Controls/Touchable';
import { ListRow } from '@Components/Lists/ListRow';
import { RADIUS } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { usePlaces } from '@Hooks/Places/usePlaces';
import type { WidgetConfig } from '@Stores/widgetsStore';
import { WidgetPreview } from '@Widgets/Components/WidgetPreview';
import { formatWidgetName } from '@Widgets/widgetName';

import { getWidgetStatus } from '../widgetStatus';

const STATUS_ICONS = {
  fixed: { icon: 'location', hue: 'blue' },
  travel: { icon: 'navigate', hue: 'indigo' },
  noPlace: { icon: 'alert-circle', hue: 'orange' },
  locationOff: { icon: 'alert-circle', hue: 'orange' },
} as const;

interface WidgetCardProps {
  config: WidgetConfig;
  isLocationAllowed: boolean;
  onPress: () => void;
}

export function WidgetCard({ config, isLocationAllowed, onPress }: WidgetCardProps): ReactNode {
  const { t } = useTranslation('widgets');
  const styles = useStyles();
  const places = usePlaces();
  const status = getWidgetStatus(config, places, isLocationAllowed);
  return (
    <View style={styles.card}>
      {/* Screen readers and keyboards use the row, which has the same action. */}
      <Touchable accessible={false} role="none" tabIndex={-1} onPress={onPress}>
        <WidgetPreview options={config} isLocationAllowed={isLocationAllowed} />
      </Touchable>
      <ListRow
        {...STATUS_ICONS[status]}
        title={formatWidgetName(config, places)}
        subtitle={t(`list.status.${status}`)}
        onPress={onPress}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderRadius: RADIUS.card, backgroundColor: colors.surface },
}));

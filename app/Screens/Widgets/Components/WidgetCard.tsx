import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@Components/ListRow';
import { RADIUS } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { usePlaces } from '@Hooks/usePlaces';
import type { WidgetConfig } from '@Stores/widgetsStore';
import { WidgetPreview } from '@Widgets/Components/WidgetPreview';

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
  const place = usePlaces().find(({ id }) => id === config.placeId);
  const [subject, status]: [string, keyof typeof STATUS_ICONS] =
    config.mode === 'travel'
      ? [t('nearYou'), isLocationAllowed ? 'travel' : 'locationOff']
      : [place?.name ?? t('states.choosePlace'), place ? 'fixed' : 'noPlace'];
  return (
    <View style={styles.card}>
      <WidgetPreview options={config} isLocationAllowed={isLocationAllowed} />
      <ListRow
        {...STATUS_ICONS[status]}
        title={t('list.itemTitle', { kind: t(`kinds.${config.kind}`), subject })}
        subtitle={t(`list.status.${status}`)}
        onPress={onPress}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderRadius: RADIUS.card, backgroundColor: colors.surface },
}));

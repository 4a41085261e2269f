import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Badge } from '@Components/Badge';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { Card } from '@Components/Layout/Card';
import { WrapRow } from '@Components/Layout/WrapRow';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { useUnits } from '@Hooks/useUnits';
import type { ApiSchemas } from '@Types/api';
import { joinDetails } from '@Utils/text';
import { formatNumber } from '@Utils/unitFormat';

import { formatGridDistance } from '../formatGridDistance';

const STATUS_HUES = {
  normal: 'green',
  degraded: 'orange',
  out_of_service: 'red',
  unknown: 'gray',
} as const;

interface RadioStationRowProps {
  station: ApiSchemas['RadioStation'];
  /** The `status` of a stale response is shown as unknown. */
  isStale: boolean;
}

export function RadioStationRow({ station, isStale }: RadioStationRowProps): ReactNode {
  const { t } = useTranslation('resources');
  const styles = useStyles();
  const navigation = useNavigation();
  const units = useUnits();
  const status = !isStale && station.status in STATUS_HUES ? station.status : 'unknown';

  function openPage(): void {
    navigation.navigate('ProviderPage', { title: station.callSign, url: station.pageUrl });
  }

  return (
    <Touchable onPress={openPage}>
      <Card style={styles.card}>
        <View style={styles.content}>
          <View style={styles.frequency}>
            <AppText variant="heading">{formatNumber(station.frequencyMhz, 3)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t('radio.megahertz')}
            </AppText>
          </View>
          <View style={styles.details}>
            <AppText variant="label">{`${station.siteName}, ${station.state}`}</AppText>
            <AppText variant="caption" color="textSecondary">
              {joinDetails([station.callSign, formatGridDistance(station.distanceM, units)])}
            </AppText>
            <WrapRow style={styles.badges}>
              <Badge
                variant="tinted"
                hue={STATUS_HUES[status]}
                label={t(`radio.statuses.${status}`)}
              />
              {station.isAssigned && (
                <Badge variant="tinted" hue="indigo" label={t('radio.assigned')} />
              )}
            </WrapRow>
          </View>
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Card>
    </Touchable>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, padding: SPACING.md },
  content: { flex: 1, flexDirection: isLargeText ? 'column' : 'row', gap: SPACING.md },
  frequency: isLargeText
    ? { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm }
    : { minWidth: 72, alignItems: 'center', justifyContent: 'center' },
  details: { flexShrink: 1 },
  badges: { paddingTop: SPACING.xs },
}));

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
  const { callSign, isAssigned, pageUrl } = station;
  const status = !isStale && station.status in STATUS_HUES ? station.status : 'unknown';

  return (
    <Touchable
      onPress={() => navigation.navigate('ProviderPage', { title: callSign, url: pageUrl })}
    >
      <Card style={styles.card}>
        <View style={styles.content}>
          {isAssigned && (
            <AppText variant="captionStrong" color="accentText">
              {t('radio.assigned')}
            </AppText>
          )}
          <WrapRow variant="justified">
            <AppText variant={isAssigned ? 'title' : 'label'}>
              {t('radio.frequency', { frequency: formatNumber(station.frequencyMhz, 3) })}
            </AppText>
            <Badge
              variant="tinted"
              hue={STATUS_HUES[status]}
              label={t(`radio.statuses.${status}`)}
            />
          </WrapRow>
          <AppText variant="caption" color="textSecondary">
            {joinDetails([
              `${station.siteName}, ${station.state}`,
              callSign,
              formatGridDistance(station.distanceM, units),
            ])}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Card>
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingRight: SPACING.md,
  },
  content: { flex: 1, gap: 2 },
}));

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRouteQuery } from '@Api/Aviation/routeQuery';
import { IconButton } from '@Components/Controls/IconButton';
import { ListRow } from '@Components/Lists/ListRow';
import { useNow } from '@Contexts/NowContext';
import { useSavedRoute } from '@Hooks/Aviation/useSavedRoute';
import type { FlightPlan } from '@Types/aviation';
import { formatAltitude } from '@Utils/Aviation/aviationFormat';
import { formatRouteName } from '@Utils/Aviation/flightPlan';
import { joinDetails } from '@Utils/text';
import { formatAge } from '@Utils/timeFormat';

export function SavedRouteRow({ plan }: { plan: FlightPlan }): ReactNode {
  const { t } = useTranslation('routeWeather');
  const navigation = useNavigation();
  const now = useNow();
  const { deleteRoute } = useSavedRoute(plan);
  const { data } = useRouteQuery(plan, { isSaved: true, isEnabled: false });
  const name = formatRouteName(plan);

  return (
    <View style={{ flexDirection: 'row', alignItems: 'center' }}>
      <View style={{ flex: 1 }}>
        <ListRow
          title={name}
          subtitle={joinDetails([
            formatAltitude(plan.altitudeFt),
            t('saved.airspeed', { speedKt: plan.airspeedKt }),
            data ? t('saved.age', { age: formatAge(data.fetchedAt, now) }) : t('saved.notLoaded'),
          ])}
          onPress={() => navigation.navigate('RouteWeather', { plan })}
        />
      </View>
      <IconButton
        variant="plain"
        icon="trash-outline"
        label={t('saved.remove', { name })}
        onPress={deleteRoute}
      />
    </View>
  );
}

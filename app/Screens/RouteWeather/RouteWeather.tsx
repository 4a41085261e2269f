import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRouteQuery } from '@Api/Aviation/routeQuery';
import { ApiError } from '@Api/Client/client';
import { AppText } from '@Components/AppText';
import { PersonalLimitsRow } from '@Components/Aviation/PersonalLimitsRow';
import { Button } from '@Components/Controls/Button';
import { IconButton } from '@Components/Controls/IconButton';
import { Screen } from '@Components/Layout/Screen';
import { EmptyState } from '@Components/States/EmptyState';
import { OutdatedStatus } from '@Components/States/OutdatedStatus';
import { QueryContent } from '@Components/States/QueryContent';
import { SourceFooter } from '@Components/States/SourceFooter';
import { SPACING } from '@Constants/layout';
import { PROVIDER_NAMES } from '@Constants/providerNames';
import { useNow } from '@Contexts/NowContext';
import { createStyles } from '@Contexts/ThemeContext';
import { useStore } from '@Contexts/useStore';
import { useSavedRoute } from '@Hooks/Aviation/useSavedRoute';
import { routesStore } from '@Stores/routesStore';
import type { ScreenProps } from '@Types/navigation';
import { formatRouteName } from '@Utils/Aviation/flightPlan';

import { RouteContent } from './Components/RouteContent';

export function RouteWeather({
  navigation,
  route: { params },
}: ScreenProps<'RouteWeather'>): ReactNode {
  const { t } = useTranslation('routeWeather');
  const styles = useStyles();
  const now = useNow();
  const store = useStore(routesStore);
  const [departureTime, setDepartureTime] = useState(params.plan.departureTime);
  const plan = { ...params.plan, departureTime };
  const name = formatRouteName(plan);
  const { isSaved, saveRoute, deleteRoute } = useSavedRoute(plan);
  const query = useRouteQuery(plan, { isSaved });
  const isRejected = !query.data && query.error instanceof ApiError && query.error.status === 422;

  function editRoute(): void {
    store.setState({ lastPlan: plan });
    navigation.goBack();
  }

  return (
    <Screen
      isRefreshable
      title={name}
      headerActions={
        <>
          <IconButton
            icon={isSaved ? 'star' : 'star-outline'}
            color={isSaved ? 'yellow' : undefined}
            label={isSaved ? t('saved.remove', { name }) : t('saved.add')}
            onPress={isSaved ? deleteRoute : saveRoute}
          />
          <IconButton icon="create-outline" label={t('edit')} onPress={editRoute} />
        </>
      }
    >
      <OutdatedStatus query={query} />
      {isRejected ? (
        <EmptyState icon="help-circle" hue="orange" message={t('errors.rejected')}>
          <Button label={t('errors.checkStations')} onPress={editRoute} />
        </EmptyState>
      ) : (
        <QueryContent query={query} skeletonHeights={[70, 70, 170, 320]}>
          {(route) => (
            <>
              <RouteContent
                route={route}
                isStale={query.isStale}
                plan={params.plan}
                departureTime={Math.max(departureTime ?? now, now)}
                onDepartureChange={(time) => setDepartureTime(time > now ? time : null)}
              />
              <PersonalLimitsRow />
            </>
          )}
        </QueryContent>
      )}
      <View style={styles.footer}>
        <AppText variant="captionStrong" style={styles.note}>
          {t('scope')}
        </AppText>
        {query.data && (
          <AppText variant="caption" color="textSecondary" style={styles.note}>
            {t('assumptions')}
          </AppText>
        )}
        <SourceFooter source={query.data?.source ?? PROVIDER_NAMES.aviation} query={query} />
      </View>
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  footer: { gap: SPACING.xs },
  note: { textAlign: 'center' },
}));

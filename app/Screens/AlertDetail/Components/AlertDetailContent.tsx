import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type AlertAppearance, getAlertAppearance } from '@Components/Alerts/alertAppearance';
import { EmptyAlertList } from '@Components/Alerts/EmptyAlertList';
import { Button } from '@Components/Controls/Button';
import { TextLink } from '@Components/Controls/TextLink';
import { Screen } from '@Components/Layout/Screen';
import { Notice } from '@Components/Notice';
import { PlaceAlertLink } from '@Components/Places/PlaceAlertLink';
import { EmptyState } from '@Components/States/EmptyState';
import { OutdatedStatus } from '@Components/States/OutdatedStatus';
import { SourceFooter } from '@Components/States/SourceFooter';
import { useNow } from '@Contexts/NowContext';
import { useServices } from '@Contexts/ServicesContext';
import { useTheme } from '@Contexts/ThemeContext';
import { usePlaceTimeZone } from '@Hooks/Places/usePlaceTimeZone';
import { useTimeFormat } from '@Hooks/useUnits';
import type { ScreenParamList } from '@Types/navigation';
import type { Place } from '@Types/place';
import { isAlertActive } from '@Utils/Alerts/alertSelection';
import { estimateAlertArrival } from '@Utils/Alerts/stormMotion';

import { formatShareText } from '../alertText';
import { useAlertDetail } from '../hooks/useAlertDetail';
import { AlertFactsCard } from './AlertFactsCard';
import { AlertMapCard } from './AlertMapCard';
import { AlertScreen } from './AlertScreen';
import { AlertSummary } from './AlertSummary';
import { AlertTextCard } from './AlertTextCard';
import { ThreatCard } from './ThreatCard';

const INACTIVE_APPEARANCE: AlertAppearance = {
  surface: { backgroundColor: 'transparent', borderColor: 'transparent' },
  textColor: 'textPrimary',
  secondaryColor: 'textSecondary',
  iconColor: 'textSecondary',
};

interface AlertDetailContentProps {
  params: ScreenParamList['AlertDetail'];
  place: Place;
}

export function AlertDetailContent({ params, place }: AlertDetailContentProps): ReactNode {
  const { t } = useTranslation(['alerts', 'common']);
  const navigation = useNavigation();
  const { share } = useServices();
  const now = useNow();
  const theme = useTheme();
  const timeZone = usePlaceTimeZone(place);
  const timeFormat = useTimeFormat(timeZone);
  const { alert, relation, isUnlisted, status, query } = useAlertDetail(params, place);

  const showAlerts = (): void => navigation.dispatch(StackActions.popTo('Alerts'));

  if (!alert) {
    return (
      <Screen isRefreshable title={t('detail.title')}>
        <PlaceAlertLink place={place} />
        <EmptyAlertList status={status} query={query}>
          <EmptyState icon="time-outline" hue="gray" message={t('detail.notFound')}>
            <Button label={t('detail.showAlerts')} onPress={showAlerts} />
          </EmptyState>
        </EmptyAlertList>
      </Screen>
    );
  }

  const isExpired = !isAlertActive(alert, now);
  const isActive = !isUnlisted && !isExpired;
  const placeName = timeZone === undefined || place.isCurrentLocation ? undefined : place.name;
  const appearance = isActive ? getAlertAppearance(alert, theme) : INACTIVE_APPEARANCE;
  const summary = (
    <AlertSummary
      alert={alert}
      appearance={appearance}
      relation={relation}
      isActive={isActive}
      timeFormat={timeFormat}
      placeName={placeName}
    />
  );

  return (
    <AlertScreen
      appearance={appearance}
      summary={summary}
      onBack={navigation.goBack}
      onShare={isActive ? () => share.shareText(formatShareText(alert, timeFormat)) : undefined}
    >
      <OutdatedStatus query={query} />
      {!isActive && status === 'checked' && (
        <Notice
          icon="time-outline"
          hue="indigo"
          message={t(isExpired ? 'detail.expired' : 'detail.unlisted')}
        >
          <TextLink label={t('detail.showAlerts')} onPress={showAlerts} />
        </Notice>
      )}
      {!isActive && status !== 'checked' && (
        <Notice icon="alert-circle" message={t('detail.expiredUnchecked')} />
      )}
      {!isActive && <PlaceAlertLink place={place} />}
      {isActive && status === 'failed' && (
        <Notice icon="alert-circle" message={t('detail.unchecked')} />
      )}
      {isActive && (
        <ThreatCard
          alert={alert}
          arrivalTime={relation && estimateAlertArrival(alert, place, now)}
          timeFormat={timeFormat}
        />
      )}
      <AlertTextCard title={t('detail.instruction')} text={alert.instruction} />
      {isActive && (
        <AlertMapCard
          alert={alert}
          place={place}
          timeFormat={timeFormat}
          isOpenedFromMap={params.bbox !== undefined}
        />
      )}
      <AlertTextCard title={t('detail.description')} text={alert.description} />
      <AlertFactsCard alert={alert} timeFormat={timeFormat} placeName={placeName} />
      {query.data && <SourceFooter source={query.data.source} query={query} />}
    </AlertScreen>
  );
}

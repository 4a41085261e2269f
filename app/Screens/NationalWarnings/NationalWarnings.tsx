import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getCheckStatus, useNationalWarningsQuery } from '@Api/Alerts/alertsQuery';
import { AlertRow } from '@Components/Alerts/AlertRow';
import { CHECK_STATUS_SYMBOLS } from '@Components/Alerts/checkStatusSymbols';
import { EmptyAlertList } from '@Components/Alerts/EmptyAlertList';
import { Chip } from '@Components/Controls/Chip';
import { Screen, ScreenFrame } from '@Components/Layout/Screen';
import { ScreenList } from '@Components/Layout/ScreenList';
import { ScrollRow } from '@Components/Layout/ScrollRow';
import { Notice } from '@Components/Notice';
import { EmptyState } from '@Components/States/EmptyState';
import { OutdatedStatus } from '@Components/States/OutdatedStatus';
import { SourceFooter } from '@Components/States/SourceFooter';
import { useNow } from '@Contexts/NowContext';
import type { ScreenProps } from '@Types/navigation';
import { filterActiveAlerts } from '@Utils/Alerts/alertSelection';

import { groupWarnings } from './warningGroups';

export function NationalWarnings({ navigation }: ScreenProps<'NationalWarnings'>): ReactNode {
  const { t } = useTranslation('alerts');
  const query = useNationalWarningsQuery();
  const status = getCheckStatus(query);
  const groups = groupWarnings(filterActiveAlerts(query.data?.warnings ?? [], useNow()));
  const allWarnings = groups.flatMap((group) => group.warnings);
  const [selectedEvent, setSelectedEvent] = useState<string>();
  const selectedGroup = groups.find(({ event }) => event === selectedEvent);
  const footer = query.data && <SourceFooter source={query.data.source} query={query} />;

  if (groups.length === 0) {
    return (
      <Screen isRefreshable title={t('national.title')}>
        {query.data && <OutdatedStatus query={query} />}
        <EmptyAlertList status={status} query={query}>
          <EmptyState {...CHECK_STATUS_SYMBOLS.checked} message={t('national.none')} />
        </EmptyAlertList>
        {footer}
      </Screen>
    );
  }

  const header = (
    <>
      <OutdatedStatus query={query} />
      {status === 'failed' && <Notice icon="alert-circle" message={t('listUnchecked')} />}
      <ScrollRow role="radiogroup" aria-label={t('national.filter')}>
        <Chip
          label={t('national.all', { count: allWarnings.length })}
          isSelected={!selectedGroup}
          onPress={() => setSelectedEvent(undefined)}
        />
        {groups.map(({ event, warnings }) => (
          <Chip
            key={event}
            label={`${event.replace(/ Warning$/, '')} · ${warnings.length}`}
            isSelected={event === selectedEvent}
            onPress={() => setSelectedEvent(event)}
          />
        ))}
      </ScrollRow>
    </>
  );

  return (
    <ScreenFrame title={t('national.title')}>
      <ScreenList
        isRefreshable
        data={selectedGroup?.warnings ?? allWarnings}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <AlertRow
            alert={item}
            onPress={() => navigation.navigate('WarningMap', { warning: item })}
          />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
      />
    </ScreenFrame>
  );
}

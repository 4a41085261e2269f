import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@Components/Layout/Screen';
import { NoPlaceState } from '@Components/Places/NoPlaceState';
import { PlaceSwitcher } from '@Components/Places/PlaceSwitcher';
import { useSelectedPlace } from '@Hooks/Places/usePlaces';
import type { ScreenProps } from '@Types/navigation';

import { PlaceOutlook } from './Components/PlaceOutlook';

export function Outlook({ navigation, route }: ScreenProps<'Outlook'>): ReactNode {
  const { hazard, date } = route.params;
  const { t } = useTranslation('outlooks');
  const place = useSelectedPlace();
  return (
    <Screen isRefreshable title={t(`${hazard}.title`)} headerActions={<PlaceSwitcher />}>
      {place ? (
        <PlaceOutlook
          place={place}
          hazard={hazard}
          date={date}
          onSelectDate={(selectedDate) => navigation.setParams({ date: selectedDate })}
        />
      ) : (
        <NoPlaceState />
      )}
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { PersonalLimitsRow } from '@Components/Aviation/PersonalLimitsRow';
import { Button } from '@Components/Controls/Button';
import { FormNumberField } from '@Components/Forms/FormNumberField';
import { Screen } from '@Components/Layout/Screen';
import { WrapRow } from '@Components/Layout/WrapRow';
import { ListSection } from '@Components/Lists/ListSection';
import { UnparsedStoreNotice } from '@Components/UnparsedDataNotice';
import { useStore, useStoreState } from '@Contexts/useStore';
import { useRouteGuard } from '@Hooks/Navigation/useRouteGuard';
import { routesStore } from '@Stores/routesStore';
import type { ScreenProps } from '@Types/navigation';

import { DepartureField } from './Components/DepartureField';
import { SavedRouteRow } from './Components/SavedRouteRow';
import { StationsField } from './Components/StationsField';
import { useRouteForm } from './hooks/useRouteForm';
import { AIRSPEED_RULE, ALTITUDE_RULE } from './routeInput';

export function RouteEditor({ navigation }: ScreenProps<'RouteEditor'>): ReactNode {
  const { t } = useTranslation(['routeWeather', 'aviation']);
  const store = useStore(routesStore);
  const { savedPlans, lastPlan } = useStoreState(routesStore, (state) => state);
  const { control, isSubmitting, submitForm } = useRouteForm(lastPlan);
  const createRouteGuard = useRouteGuard();

  function showWeather(): void {
    Keyboard.dismiss();
    const isOnSameRoute = createRouteGuard();
    submitForm((plan) => {
      store.setState({ lastPlan: plan });
      if (isOnSameRoute()) navigation.navigate('RouteWeather', { plan });
    });
  }

  return (
    <Screen
      title={t('title')}
      footer={<Button label={t('form.submit')} isBusy={isSubmitting} onPress={showWeather} />}
    >
      <StationsField control={control} />
      <WrapRow variant="tiles">
        <FormNumberField
          isRequired
          control={control}
          name="altitude"
          rule={ALTITUDE_RULE}
          label={t('form.altitude')}
          unit={t('form.altitudeUnit')}
        />
        <FormNumberField
          isRequired
          control={control}
          name="airspeed"
          rule={AIRSPEED_RULE}
          label={t('form.airspeed')}
          unit={t('aviation:units.kt')}
        />
      </WrapRow>
      <DepartureField control={control} />
      <ListSection>
        <PersonalLimitsRow />
      </ListSection>
      <UnparsedStoreNotice store={routesStore} />
      <ListSection
        title={t('saved.title')}
        hint={savedPlans.length > 0 ? undefined : t('saved.empty')}
      >
        {savedPlans.map((plan) => (
          <SavedRouteRow key={plan.id} plan={plan} />
        ))}
      </ListSection>
    </Screen>
  );
}

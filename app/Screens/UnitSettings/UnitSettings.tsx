import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@Components/Button';
import { ListSection } from '@Components/ListSection';
import { Notice } from '@Components/Notice';
import { Screen } from '@Components/Screen';
import { SegmentedControl } from '@Components/SegmentedControl';
import { UNIT_KINDS, UNIT_OPTIONS } from '@Constants/units';
import { useUnits } from '@Hooks/useUnits';
import { settingsStore } from '@Stores/settingsStore';
import { useStore, useStoreState } from '@Stores/useStore';

export function UnitSettings(): ReactNode {
  const { t } = useTranslation('settings');
  const store = useStore(settingsStore);
  const chosenUnits = useStoreState(settingsStore, (settings) => settings.units);
  const units = useUnits();
  return (
    <Screen title={t('units.title')}>
      {UNIT_KINDS.map((kind) => (
        <ListSection key={kind} title={t(`units.kinds.${kind}`)}>
          <SegmentedControl
            label={t(`units.kinds.${kind}`)}
            options={UNIT_OPTIONS[kind]}
            value={units[kind]}
            getOptionLabel={(unit) => t(`units.options.${unit}`)}
            onChange={(unit) => store.setState({ units: { ...chosenUnits, [kind]: unit } })}
          />
        </ListSection>
      ))}
      <Notice icon="airplane" hue="blue" message={t('units.aviationNote')} />
      {Object.values(chosenUnits).some(Boolean) && (
        <Button
          variant="secondary"
          label={t('units.reset')}
          onPress={() => store.setState({ units: {} })}
        />
      )}
    </Screen>
  );
}

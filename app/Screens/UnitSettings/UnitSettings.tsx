import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@Components/Controls/Button';
import { SegmentedControl } from '@Components/Controls/SegmentedControl';
import { Screen } from '@Components/Layout/Screen';
import { ListSection } from '@Components/Lists/ListSection';
import { Notice } from '@Components/Notice';
import { UNIT_KINDS, UNIT_OPTIONS } from '@Constants/units';
import { useStore, useStoreState } from '@Contexts/useStore';
import { useUnits } from '@Hooks/useUnits';
import { settingsStore } from '@Stores/settingsStore';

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

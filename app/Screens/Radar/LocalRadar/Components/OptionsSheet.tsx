import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@Components/Controls/ChipGroup';
import { ListRow } from '@Components/Lists/ListRow';
import { ListSection } from '@Components/Lists/ListSection';
import { SwitchRow } from '@Components/Lists/SwitchRow';
import { Sheet, type SheetVisibility } from '@Components/Overlays/Sheet';
import { useStore, useStoreState } from '@Contexts/useStore';
import { localRadarStore } from '@Stores/localRadarStore';

import { OverlaySwitch } from '../../Components/OverlaySwitch';
import type { SiteChoice } from '../hooks/useSiteLayer';

const SWITCHES = [
  { name: 'cells', field: 'areCellsVisible', icon: 'thunderstorm', hue: 'yellow' },
  { name: 'readout', field: 'isReadoutVisible', icon: 'locate', hue: 'teal' },
  { name: 'colorBlind', field: 'hasColorBlindPalette', icon: 'eye', hue: 'blue' },
] as const;

interface OptionsSheetProps extends SheetVisibility {
  choice: SiteChoice;
  onOpenLegend: () => void;
}

export function OptionsSheet({
  choice,
  onOpenLegend,
  ...visibility
}: OptionsSheetProps): ReactNode {
  const { t } = useTranslation(['localRadar', 'radar']);
  const store = useStore(localRadarStore);
  const settings = useStoreState(localRadarStore, (state) => state);
  const tiltsDeg = choice.layer?.product.tiltsDeg ?? [];

  return (
    <Sheet title={t('title')} {...visibility}>
      <ListRow
        icon="map"
        hue="green"
        title={t('options.national')}
        subtitle={t('options.nationalDetail')}
        onPress={() => store.setState({ isActive: false })}
      />
      <ListRow
        icon="color-palette"
        hue="indigo"
        title={t('radar:legend.title')}
        subtitle={t('radar:legend.detail')}
        onPress={onOpenLegend}
      />
      {tiltsDeg.length > 0 && (
        <ListSection title={t('options.tilt')} hint={t('options.tiltHint')}>
          <ChipGroup
            label={t('options.tilt')}
            options={[...tiltsDeg.keys()]}
            value={choice.layer?.tiltIndex ?? 0}
            getOptionLabel={(tiltIndex) => t('options.tiltValue', { tilt: tiltsDeg[tiltIndex] })}
            onChange={choice.selectTilt}
          />
        </ListSection>
      )}
      <OverlaySwitch name="alerts" />
      {SWITCHES.map(({ name, field, ...appearance }) => (
        <SwitchRow
          key={name}
          {...appearance}
          title={t(`options.${name}`)}
          subtitle={t(`options.${name}Detail`)}
          value={settings[field]}
          onChange={(value) => store.setState({ [field]: value })}
        />
      ))}
    </Sheet>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@Components/Controls/SegmentedControl';
import { ListSection } from '@Components/Lists/ListSection';
import { useStore, useStoreState } from '@Contexts/useStore';
import { settingsStore, THEME_OPTIONS } from '@Stores/settingsStore';

const THEME_ICONS = { system: 'phone-portrait-outline', light: 'sunny', dark: 'moon' } as const;

export function ThemeSection(): ReactNode {
  const { t } = useTranslation('settings');
  const store = useStore(settingsStore);
  const chosenTheme = useStoreState(settingsStore, (settings) => settings.theme);
  return (
    <ListSection title={t('sections.theme')}>
      <SegmentedControl
        label={t('sections.theme')}
        options={THEME_OPTIONS}
        value={chosenTheme}
        getOptionLabel={(theme) => t(`theme.${theme}`)}
        getOptionIcon={(theme) => THEME_ICONS[theme]}
        onChange={(theme) => store.setState({ theme })}
      />
    </ListSection>
  );
}

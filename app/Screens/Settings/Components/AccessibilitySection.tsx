import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@Components/Lists/ListRow';
import { ListSection } from '@Components/Lists/ListSection';
import { SwitchRow } from '@Components/Lists/SwitchRow';
import { useSystemReduceMotion } from '@Contexts/ThemeContext';
import { useStore, useStoreState } from '@Contexts/useStore';
import { settingsStore } from '@Stores/settingsStore';
import { formatPercent } from '@Utils/unitFormat';

export function AccessibilitySection(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const store = useStore(settingsStore);
  const settings = useStoreState(settingsStore, (state) => state);
  const isReducedBySystem = useSystemReduceMotion();
  return (
    <ListSection title={t('sections.accessibility')}>
      <ListRow
        icon="text"
        hue="purple"
        title={t('textSize.title')}
        subtitle={formatPercent(settings.textScale * 100)}
        onPress={() => navigation.navigate('TextSizeSettings')}
      />
      <SwitchRow
        icon="contrast"
        hue="yellow"
        title={t('highContrast.title')}
        subtitle={t('highContrast.subtitle')}
        value={settings.highContrast}
        onChange={(highContrast) => store.setState({ highContrast })}
      />
      <SwitchRow
        icon="pause-circle"
        hue="green"
        title={t('reduceMotion.title')}
        subtitle={t(isReducedBySystem ? 'reduceMotion.enabledBySystem' : 'reduceMotion.subtitle')}
        value={settings.reduceMotion || isReducedBySystem}
        isDisabled={isReducedBySystem}
        onChange={(reduceMotion) => store.setState({ reduceMotion })}
      />
    </ListSection>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@Components/Lists/ListRow';
import { ListSection } from '@Components/Lists/ListSection';
import { UNIT_KINDS } from '@Constants/units';
import { useStoreState } from '@Contexts/useStore';
import { useUnits } from '@Hooks/useUnits';
import { settingsStore } from '@Stores/settingsStore';
import { joinDetails } from '@Utils/text';

export function PersonalizeSection(): ReactNode {
  const { t } = useTranslation(['settings', 'dashboard']);
  const navigation = useNavigation();
  const navStyle = useStoreState(settingsStore, (settings) => settings.navStyle);
  const units = useUnits();
  const unitLabels = UNIT_KINDS.filter((kind) => kind !== 'time').map((kind) =>
    t(`units.options.${units[kind]}`),
  );
  return (
    <ListSection title={t('sections.personalize')}>
      <ListRow
        icon="thermometer"
        hue="orange"
        title={t('units.title')}
        subtitle={joinDetails(unitLabels)}
        onPress={() => navigation.navigate('UnitSettings')}
      />
      <ListRow
        icon="options"
        hue="indigo"
        title={t('dashboard:editor.title')}
        subtitle={t('dashboardSubtitle')}
        onPress={() => navigation.navigate('DashboardEditor')}
      />
      <ListRow
        icon="compass"
        hue="teal"
        title={t('navigation.title')}
        subtitle={t(`navigation.${navStyle}.name`)}
        onPress={() => navigation.navigate('NavigationSettings')}
      />
    </ListSection>
  );
}

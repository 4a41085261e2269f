import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@Components/Layout/Screen';
import { ListRow } from '@Components/Lists/ListRow';
import type { ScreenProps } from '@Types/navigation';

import { AccessibilitySection } from './Components/AccessibilitySection';
import { DataSection } from './Components/DataSection';
import { PersonalizeSection } from './Components/PersonalizeSection';
import { ThemeSection } from './Components/ThemeSection';
import { UnparsedDataSummary } from './Components/UnparsedDataSummary';

export function Settings({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation(['settings', 'about']);
  return (
    <Screen title={t('title')}>
      <UnparsedDataSummary />
      <ThemeSection />
      <PersonalizeSection />
      <AccessibilitySection />
      <DataSection />
      <ListRow
        icon="information-circle"
        hue="gray"
        title={t('about:title')}
        subtitle={t('about:subtitle')}
        onPress={() => navigation.navigate('About')}
      />
    </Screen>
  );
}

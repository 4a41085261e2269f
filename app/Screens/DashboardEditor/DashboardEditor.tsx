import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { DashboardStationRow } from '@Components/Aviation/DashboardStationRow';
import { Button } from '@Components/Controls/Button';
import { Screen } from '@Components/Layout/Screen';
import { ListSection } from '@Components/Lists/ListSection';
import { SortableList } from '@Components/Lists/SortableList';
import { Notice } from '@Components/Notice';
import { UnparsedStoreNotice } from '@Components/UnparsedDataNotice';
import { useStore, useStoreState } from '@Contexts/useStore';
import {
  type CardType,
  createLayout,
  dashboardStore,
  DEFAULT_CARD_TYPES,
  listHiddenCardTypes,
  listVisibleCardTypes,
} from '@Stores/dashboardStore';
import type { ScreenProps } from '@Types/navigation';
import { showToast } from '@Utils/toast';

import { CardRow } from './Components/CardRow';

export function DashboardEditor({ navigation }: ScreenProps<'DashboardEditor'>): ReactNode {
  const { t } = useTranslation(['dashboard', 'common']);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const store = useStore(dashboardStore);
  const cards = useStoreState(dashboardStore, (layout) => layout.cards);
  const visibleTypes = useMemo(() => listVisibleCardTypes(cards), [cards]);
  const hiddenTypes = listHiddenCardTypes(visibleTypes);

  function showCards(types: readonly CardType[]): void {
    store.setState(createLayout(types));
  }

  function toggleCard(type: CardType): void {
    const isVisible = visibleTypes.includes(type);
    showCards(isVisible ? visibleTypes.filter((other) => other !== type) : [...visibleTypes, type]);
    AccessibilityInfo.announceForAccessibility(
      t(isVisible ? 'editor.cardHidden' : 'editor.cardAdded', { name: t(`cards.${type}.title`) }),
    );
  }

  function resetLayout(): void {
    showCards(DEFAULT_CARD_TYPES);
    showToast(t('editor.resetDone'), {
      label: t('common:actions.undo'),
      onPress: () => showCards(visibleTypes),
    });
  }

  return (
    <Screen
      title={t('editor.title')}
      scrollRef={scrollRef}
      footer={<Button label={t('editor.done')} onPress={navigation.goBack} />}
    >
      <UnparsedStoreNotice store={dashboardStore} />
      <ListSection
        title={t('editor.visible')}
        hint={t(visibleTypes.length > 0 ? 'editor.hint' : 'editor.noneVisible')}
      >
        {visibleTypes.length > 0 && (
          <SortableList
            items={visibleTypes}
            scrollRef={scrollRef}
            getKey={String}
            getLabel={(type) => t(`cards.${type}.title`)}
            onReorder={showCards}
            renderItem={(type, dragHandle) => (
              <CardRow
                isVisible
                type={type}
                dragHandle={dragHandle}
                onToggle={() => toggleCard(type)}
              />
            )}
          />
        )}
      </ListSection>
      {hiddenTypes.length > 0 && (
        <ListSection title={t('editor.hidden')}>
          {hiddenTypes.map((type) => (
            <CardRow key={type} type={type} onToggle={() => toggleCard(type)} />
          ))}
          {hiddenTypes.includes('alerts') && <Notice message={t('editor.alertsHidden')} />}
        </ListSection>
      )}
      {visibleTypes.includes('aviation') && (
        <ListSection title={t('editor.options')}>
          <DashboardStationRow />
        </ListSection>
      )}
      <Button variant="secondary" label={t('editor.reset')} onPress={resetLayout} />
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { Button } from '@Components/Button';
import { EditableRow } from '@Components/EditableRow';
import { ListSection } from '@Components/ListSection';
import type { RowLabelProps } from '@Components/RowLabel';
import { Screen } from '@Components/Screen';
import { SegmentedControl } from '@Components/SegmentedControl';
import { SortableList } from '@Components/SortableList';
import { type Destination, useDestinations } from '@Hooks/useDestinations';
import { NAV_STYLE_OPTIONS, settingsStore } from '@Stores/settingsStore';
import { useStore, useStoreState } from '@Stores/useStore';
import { MAX_TAB_COUNT, MIN_TAB_COUNT } from '@Utils/tabOrder';
import { showToast } from '@Utils/toast';

const STYLE_ICONS = { tabs: 'grid', drawer: 'menu' } as const;
const TAB_LIMITS = { min: MIN_TAB_COUNT, max: MAX_TAB_COUNT };

const getName = (destination: Destination): string => destination.name;

function getLabelProps({ getTitle, icon, hue = 'gray' }: Destination): RowLabelProps {
  return { title: getTitle(), icon, hue };
}

export function NavigationSettings(): ReactNode {
  const { t, i18n } = useTranslation('settings', { keyPrefix: 'navigation' });
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const store = useStore(settingsStore);
  const navStyle = useStoreState(settingsStore, (settings) => settings.navStyle);
  const { tabs, otherDestinations } = useDestinations();

  function saveTabs(newTabs: Destination[]): void {
    store.setState({ tabOrder: newTabs.map(getName) });
  }

  function addTab(destination: Destination): void {
    if (tabs.length >= MAX_TAB_COUNT) return showToast(t('maxReached', TAB_LIMITS));
    saveTabs([...tabs, destination]);
    AccessibilityInfo.announceForAccessibility(t('added', { name: destination.getTitle() }));
  }

  function removeTab(tab: Destination): void {
    if (tabs.length <= MIN_TAB_COUNT) return showToast(t('minReached', TAB_LIMITS));
    saveTabs(tabs.filter((other) => other !== tab));
    AccessibilityInfo.announceForAccessibility(t('removed', { name: tab.getTitle() }));
  }

  function resetTabs(): void {
    saveTabs([]);
    showToast(t('resetDone'), { label: i18n.t('actions.undo'), onPress: () => saveTabs(tabs) });
  }

  return (
    <Screen title={t('title')} scrollRef={scrollRef}>
      <ListSection>
        <SegmentedControl
          label={t('style')}
          options={NAV_STYLE_OPTIONS}
          value={navStyle}
          getOptionLabel={(style) => t(`${style}.name`)}
          getOptionIcon={(style) => STYLE_ICONS[style]}
          onChange={(style) => store.setState({ navStyle: style })}
        />
      </ListSection>
      <ListSection title={t(`${navStyle}.chosen`)} hint={t('hint', TAB_LIMITS)}>
        <SortableList
          items={tabs}
          scrollRef={scrollRef}
          getKey={getName}
          getLabel={(tab) => tab.getTitle()}
          onReorder={saveTabs}
          renderItem={(tab, dragHandle) => (
            <EditableRow
              {...getLabelProps(tab)}
              action="remove"
              actionLabel={t('remove', { name: tab.getTitle() })}
              dragHandle={dragHandle}
              onAction={() => removeTab(tab)}
            />
          )}
        />
      </ListSection>
      <ListSection title={t(`${navStyle}.others`)}>
        {otherDestinations.map((destination) => (
          <EditableRow
            key={destination.name}
            {...getLabelProps(destination)}
            action="add"
            actionLabel={t('add', { name: destination.getTitle() })}
            onAction={() => addTab(destination)}
          />
        ))}
      </ListSection>
      <Button variant="secondary" label={t('reset')} onPress={resetTabs} />
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { Button } from '@Components/Controls/Button';
import { SegmentedControl } from '@Components/Controls/SegmentedControl';
import { Screen } from '@Components/Layout/Screen';
import { EditableRow } from '@Components/Lists/EditableRow';
import { ListSection } from '@Components/Lists/ListSection';
import type { RowLabelProps } from '@Components/Lists/RowLabel';
import { SortableList } from '@Components/Lists/SortableList';
import type { Destination } from '@Constants/destinations';
import { useStore, useStoreState } from '@Contexts/useStore';
import { useDestinations } from '@Hooks/Navigation/useDestinations';
import { DEFAULT_NAV_STYLE, NAV_STYLE_OPTIONS, settingsStore } from '@Stores/settingsStore';
import { MAX_TAB_COUNT, MIN_TAB_COUNT } from '@Utils/Navigation/tabOrder';
import { showToast } from '@Utils/toast';

const STYLE_ICONS = { tabs: 'grid', drawer: 'menu' } as const;
const TAB_LIMITS = { min: MIN_TAB_COUNT, max: MAX_TAB_COUNT };

const getName = (destination: Destination): string => destination.name;

export function NavigationSettings(): ReactNode {
  const { t, i18n } = useTranslation('settings', { keyPrefix: 'navigation' });
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const store = useStore(settingsStore);
  const navStyle = useStoreState(settingsStore, (settings) => settings.navStyle);
  const { tabs, otherDestinations } = useDestinations();

  function getTitle({ name }: Destination): string {
    return i18n.t(`navigation:${name}.title`);
  }

  function getLabelProps(destination: Destination): RowLabelProps {
    return { title: getTitle(destination), icon: destination.icon, hue: destination.hue ?? 'gray' };
  }

  function saveTabs(newTabs: Destination[]): void {
    store.setState({ tabOrder: newTabs.map(getName) });
  }

  function addTab(destination: Destination): void {
    if (tabs.length >= MAX_TAB_COUNT) return showToast(t('maxReached', TAB_LIMITS));
    saveTabs([...tabs, destination]);
    AccessibilityInfo.announceForAccessibility(t('added', { name: getTitle(destination) }));
  }

  function removeTab(tab: Destination): void {
    if (tabs.length <= MIN_TAB_COUNT) return showToast(t('minReached', TAB_LIMITS));
    saveTabs(tabs.filter((other) => other !== tab));
    AccessibilityInfo.announceForAccessibility(t('removed', { name: getTitle(tab) }));
  }

  function resetNavigation(): void {
    const { tabOrder } = store.getState();
    store.setState({ navStyle: DEFAULT_NAV_STYLE, tabOrder: [] });
    showToast(t('resetDone'), {
      label: i18n.t('actions.undo'),
      onPress: () => store.setState({ navStyle, tabOrder }),
    });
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
          getLabel={(tab) => getTitle(tab)}
          onReorder={saveTabs}
          renderItem={(tab, dragHandle) => (
            <EditableRow
              {...getLabelProps(tab)}
              action="remove"
              actionLabel={t('remove', { name: getTitle(tab) })}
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
            actionLabel={t('add', { name: getTitle(destination) })}
            onAction={() => addTab(destination)}
          />
        ))}
      </ListSection>
      <Button variant="secondary" label={t('reset')} onPress={resetNavigation} />
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
  const { t } = useTranslation('settings', { keyPrefix: 'navigation' });
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const store = useStore(settingsStore);
  const navStyle = useStoreState(settingsStore, (settings) => settings.navStyle);
  const { tabs, otherDestinations } = useDestinations();

  function saveTabs(newTabs: Destination[]): void {
    if (newTabs.length > MAX_TAB_COUNT) showToast(t('maxReached', TAB_LIMITS));
    else if (newTabs.length < MIN_TAB_COUNT) showToast(t('minReached', TAB_LIMITS));
    else store.setState({ tabOrder: newTabs.map(getName) });
  }

  return (
    <Screen title={t('title')} scrollRef={scrollRef}>
      <SegmentedControl
        label={t('style')}
        options={NAV_STYLE_OPTIONS}
        value={navStyle}
        getOptionLabel={(style) => t(`${style}.name`)}
        getOptionIcon={(style) => STYLE_ICONS[style]}
        onChange={(style) => store.setState({ navStyle: style })}
      />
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
              onAction={() => saveTabs(tabs.filter((other) => other !== tab))}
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
            onAction={() => saveTabs([...tabs, destination])}
          />
        ))}
      </ListSection>
      <Button
        variant="secondary"
        label={t('reset')}
        onPress={() => store.setState({ tabOrder: [] })}
      />
    </Screen>
  );
}

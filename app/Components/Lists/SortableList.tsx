import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { Icon } from '@Components/Icon';
import { MIN_TOUCH_SIZE, SPACING } from '@Constants/layout';
import { useServices } from '@Contexts/ServicesContext';
import { createStyles } from '@Contexts/ThemeContext';
import { moveItem } from '@Utils/arrays';

// react-native-sortables selects its New Architecture code with this global, which Reanimated 4.7
// does not set. React Native 0.88 has no other architecture.
Object.assign(globalThis, { _IS_FABRIC: true });

interface SortableListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  /** Names the item for screen readers. */
  getLabel: (item: Item) => string;
  /** Must render `dragHandle`, which also offers move up and move down to screen readers. */
  renderItem: (item: Item, dragHandle: ReactNode) => ReactNode;
  onReorder: (items: Item[]) => void;
  /** The enclosing scroll view, which scrolls when a drag reaches its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

function DragHandle({
  name,
  onMove,
}: {
  name: string;
  onMove: (offset: number) => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Sortable.Handle>
      <View
        accessible
        role="button"
        aria-label={t('actions.reorder', { name })}
        accessibilityActions={[
          { name: 'moveUp', label: t('actions.moveUp') },
          { name: 'moveDown', label: t('actions.moveDown') },
        ]}
        onAccessibilityAction={(event) =>
          onMove(event.nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        style={styles.handle}
      >
        <Icon name="reorder-three" size={24} color="textSecondary" />
      </View>
    </Sortable.Handle>
  );
}

export function SortableList<Item>({
  items,
  getKey,
  getLabel,
  renderItem,
  onReorder,
  scrollRef,
}: SortableListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();

  function moveAndAnnounce(item: Item, offset: number): void {
    const index = items.indexOf(item);
    const orderedItems = moveItem(items, index, index + offset);
    onReorder(orderedItems);
    AccessibilityInfo.announceForAccessibility(
      t('states.listPosition', {
        name: getLabel(item),
        position: orderedItems.indexOf(item) + 1,
        total: items.length,
      }),
    );
  }

  return (
    <Sortable.Grid
      customHandle
      data={items}
      keyExtractor={getKey}
      rowGap={SPACING.sm}
      activeItemScale={1.02}
      dragActivationDelay={0}
      itemEntering={null}
      itemExiting={null}
      overDrag="vertical"
      scrollableRef={scrollRef}
      onOrderChange={system.playSelectionHaptic}
      onDragEnd={({ data }) => onReorder(data)}
      renderItem={({ item }) =>
        renderItem(
          item,
          <DragHandle name={getLabel(item)} onMove={(offset) => moveAndAnnounce(item, offset)} />,
        )
      }
    />
  );
}

const useStyles = createStyles(() => ({
  handle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

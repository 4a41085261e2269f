import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryTile } from '@Components/CategoryTile';
import { ListRow } from '@Components/ListRow';
import { Sheet, type SheetVisibility } from '@Components/Sheet';
import { WrapRow } from '@Components/WrapRow';
import { useTheme } from '@Contexts/ThemeContext';
import type { Destination } from '@Hooks/useDestinations';

interface MenuItemProps {
  destination: Destination;
  isTile: boolean;
  onPress: () => void;
}

interface MenuSheetProps extends SheetVisibility {
  destinations: Destination[];
  onSelect: (destination: Destination) => void;
}

function MenuItem({ destination, isTile, onPress }: MenuItemProps): ReactNode {
  const { icon, hue = 'gray', getTitle, useSubtitle } = destination;
  const itemProps = { title: getTitle(), subtitle: useSubtitle(), icon, hue, onPress };
  return isTile ? <CategoryTile {...itemProps} /> : <ListRow {...itemProps} />;
}

export function MenuSheet({ destinations, onSelect, ...visibility }: MenuSheetProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  // With large text, only two or three tiles would fit on the screen.
  const tiles = isLargeText ? [] : destinations.filter(({ hue }) => hue);
  const rows = destinations.filter((destination) => !tiles.includes(destination));

  function renderItem(destination: Destination): ReactNode {
    return (
      <MenuItem
        key={destination.name}
        destination={destination}
        isTile={tiles.includes(destination)}
        onPress={() => onSelect(destination)}
      />
    );
  }

  return (
    <Sheet title={t('actions.menu')} {...visibility}>
      {tiles.length > 0 && <WrapRow variant="tiles">{tiles.map(renderItem)}</WrapRow>}
      {rows.map(renderItem)}
    </Sheet>
  );
}

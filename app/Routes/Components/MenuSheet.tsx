import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryTile } from '@Components/CategoryTile';
import { ListRow } from '@Components/ListRow';
import { Sheet, type SheetVisibility } from '@Components/Sheet';
import { WrapRow } from '@Components/WrapRow';
import type { Destination } from '@Hooks/useDestinations';

interface MenuSheetProps extends SheetVisibility {
  destinations: Destination[];
  onSelect: (destination: Destination) => void;
}

function MenuItem({
  destination,
  onPress,
}: {
  destination: Destination;
  onPress: () => void;
}): ReactNode {
  const { icon, hue, getTitle, useSubtitle } = destination;
  const itemProps = { title: getTitle(), subtitle: useSubtitle(), icon, onPress };
  return hue ? <CategoryTile {...itemProps} hue={hue} /> : <ListRow {...itemProps} hue="gray" />;
}

export function MenuSheet({ destinations, onSelect, ...visibility }: MenuSheetProps): ReactNode {
  const { t } = useTranslation();

  function renderItem(destination: Destination): ReactNode {
    return (
      <MenuItem
        key={destination.name}
        destination={destination}
        onPress={() => onSelect(destination)}
      />
    );
  }

  return (
    <Sheet title={t('actions.menu')} {...visibility}>
      <WrapRow variant="tiles">{destinations.filter(({ hue }) => hue).map(renderItem)}</WrapRow>
      {destinations.filter(({ hue }) => !hue).map(renderItem)}
    </Sheet>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryTile } from '@Components/Controls/CategoryTile';
import { WrapRow } from '@Components/Layout/WrapRow';
import { ListRow } from '@Components/Lists/ListRow';
import { Sheet, type SheetVisibility } from '@Components/Overlays/Sheet';
import type { Destination } from '@Constants/destinations';
import { useTheme } from '@Contexts/ThemeContext';
import { useAlertsSubtitle } from '@Hooks/Alerts/useAlertsSubtitle';
import { usePlaces } from '@Hooks/Places/usePlaces';

interface MenuProps {
  destinations: Destination[];
  onSelect: (destination: Destination) => void;
}

function MenuItems({ destinations, onSelect }: MenuProps): ReactNode {
  const { t } = useTranslation(['navigation', 'places']);
  const { isLargeText } = useTheme();
  const alertsSubtitle = useAlertsSubtitle();
  const placeCount = usePlaces().length;
  // With large text, only two or three tiles would fit on the screen.
  const tiles = isLargeText ? [] : destinations.filter(({ hue }) => hue);
  const rows = destinations.filter((destination) => !tiles.includes(destination));

  function getSubtitle({ name }: Destination): string {
    if (name === 'Alerts') return alertsSubtitle;
    if (name === 'Places') return t('places:savedCount', { count: placeCount });
    return t(`${name}.subtitle`);
  }

  function renderItem(destination: Destination): ReactNode {
    const { name, icon, hue = 'gray' } = destination;
    const Item = tiles.includes(destination) ? CategoryTile : ListRow;
    return (
      <Item
        key={name}
        title={t(`${name}.title`)}
        subtitle={getSubtitle(destination)}
        icon={icon}
        hue={hue}
        onPress={() => onSelect(destination)}
      />
    );
  }

  return (
    <>
      {tiles.length > 0 && <WrapRow variant="tiles">{tiles.map(renderItem)}</WrapRow>}
      {rows.map(renderItem)}
    </>
  );
}

export function MenuSheet({
  destinations,
  onSelect,
  ...visibility
}: MenuProps & SheetVisibility): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('actions.menu')} {...visibility}>
      <MenuItems destinations={destinations} onSelect={onSelect} />
    </Sheet>
  );
}

import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@Components/Controls/Button';
import { CategoryTile } from '@Components/Controls/CategoryTile';
import { Heading } from '@Components/Heading';
import { WrapRow } from '@Components/Layout/WrapRow';
import { ListRow } from '@Components/Lists/ListRow';
import { Sheet, type SheetVisibility } from '@Components/Overlays/Sheet';
import { type Destination, MENU_GROUPS } from '@Constants/destinations';
import { SPACING } from '@Constants/layout';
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
  const groups = MENU_GROUPS.map(({ key, names }) => ({
    key,
    items: destinations.filter(({ name }) => names.includes(name)),
  })).filter(({ items }) => items.length > 0);
  const ungroupedItems = destinations.filter(
    (item) => !groups.some(({ items }) => items.includes(item)),
  );

  function getSubtitle({ name }: Destination): string {
    if (name === 'Alerts') return alertsSubtitle;
    if (name === 'Places') return t('places:savedCount', { count: placeCount });
    return t(`${name}.subtitle`);
  }

  function renderItem(destination: Destination, index: number, group: Destination[]): ReactNode {
    const { name, icon, hue = 'gray' } = destination;
    const itemProps = {
      title: t(`${name}.title`),
      subtitle: getSubtitle(destination),
      icon,
      hue,
      onPress: () => onSelect(destination),
    };
    // With large text, only two or three tiles would fit on the screen.
    if (isLargeText) return <ListRow key={name} {...itemProps} />;
    const isUnpaired = index === group.length - 1 && index % 2 === 0;
    return <CategoryTile key={name} variant={isUnpaired ? 'wide' : 'compact'} {...itemProps} />;
  }

  return (
    <>
      {groups.map(({ key, items }) => (
        <Fragment key={key}>
          <Heading variant="captionStrong" color="textSecondary">
            {t(`groups.${key}`)}
          </Heading>
          {isLargeText ? (
            items.map(renderItem)
          ) : (
            <WrapRow variant="tiles">{items.map(renderItem)}</WrapRow>
          )}
        </Fragment>
      ))}
      <WrapRow variant="tiles" style={{ marginTop: SPACING.xs }}>
        {ungroupedItems.map((destination) => (
          <Button
            key={destination.name}
            variant="secondary"
            icon={destination.icon}
            label={t(`${destination.name}.title`)}
            onPress={() => onSelect(destination)}
            style={{
              flexGrow: 1,
              flexBasis: isLargeText ? '100%' : '40%',
              paddingHorizontal: SPACING.md,
            }}
          />
        ))}
      </WrapRow>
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

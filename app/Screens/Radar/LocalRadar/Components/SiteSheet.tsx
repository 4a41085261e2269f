import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';

import { AppText } from '@Components/AppText';
import { SearchField } from '@Components/Forms/SearchField';
import { ListRow } from '@Components/Lists/ListRow';
import { ListSection } from '@Components/Lists/ListSection';
import { Sheet, type SheetVisibility } from '@Components/Overlays/Sheet';
import { SPACING } from '@Constants/layout';
import { useUnits } from '@Hooks/useUnits';
import type { RadarSite } from '@Types/localRadar';
import type { Place } from '@Types/place';
import { computeDistanceM } from '@Utils/Geo/greatCircle';
import { searchSites } from '@Utils/LocalRadar/siteSelection';
import { joinDetails } from '@Utils/text';
import { formatDistance } from '@Utils/unitFormat';

import type { SiteChoice } from '../hooks/useSiteLayer';

/** Enough for every site of the largest state. */
const MAX_ROW_COUNT = 15;

interface SiteListProps {
  choice: SiteChoice;
  place: Place;
  onSelect: (site: RadarSite) => void;
}

function SiteList({ choice, place, onSelect }: SiteListProps): ReactNode {
  const { t } = useTranslation('localRadar', { keyPrefix: 'sites' });
  const units = useUnits();
  const { height } = useWindowDimensions();
  const [text, setText] = useState('');
  const sites = searchSites(choice.sites, text).slice(0, MAX_ROW_COUNT);

  function selectSite(site: RadarSite): void {
    Keyboard.dismiss();
    onSelect(site);
  }

  return (
    // A full-height sheet keeps the field and the first matches above the keyboard.
    <View style={{ minHeight: height, gap: SPACING.sm }}>
      <SearchField
        isLabelHidden
        label={t('search')}
        placeholder={t('searchPlaceholder')}
        value={text}
        onChangeText={setText}
      />
      <ListSection title={text.trim() ? t('matches') : t('nearest', { place: place.name })}>
        {sites.map((site) => (
          <ListRow
            key={site.id}
            icon={site.status === 'down' ? 'close-circle' : 'radio'}
            hue={site.status === 'down' ? 'orange' : 'teal'}
            title={site.name}
            subtitle={joinDetails([
              site.status === 'down' && t('down'),
              site.id,
              formatDistance(computeDistanceM(site, place), units),
            ])}
            isSelected={site.id === choice.layer?.site.id}
            onPress={() => selectSite(site)}
          />
        ))}
        {sites.length === 0 && (
          <AppText color="textSecondary">
            {t(choice.sites.length > 0 ? 'noMatch' : 'notLoaded')}
          </AppText>
        )}
      </ListSection>
    </View>
  );
}

export function SiteSheet({
  isOpen,
  onClose,
  ...listProps
}: SheetVisibility & SiteListProps): ReactNode {
  const { t } = useTranslation('localRadar');
  return (
    <Sheet title={t('sites.title')} isOpen={isOpen} onClose={onClose}>
      <SiteList {...listProps} />
    </Sheet>
  );
}

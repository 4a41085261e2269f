import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { TextLink } from '@Components/Controls/TextLink';
import { Card } from '@Components/Layout/Card';
import { Screen } from '@Components/Layout/Screen';
import { SPACING } from '@Constants/layout';
import { useServices } from '@Contexts/ServicesContext';
import { createStyles } from '@Contexts/ThemeContext';

const CC_BY_URL = 'https://creativecommons.org/licenses/by/4.0/';

const SOURCES = [
  { key: 'openMeteo', host: 'open-meteo.com', isCcBy: true },
  { key: 'cams', host: 'atmosphere.copernicus.eu', isCcBy: false },
  { key: 'geoNames', host: 'www.geonames.org', isCcBy: true },
  { key: 'nws', host: 'www.weather.gov', isCcBy: false },
  { key: 'aviation', host: 'aviationweather.gov', isCcBy: false },
  { key: 'nowCoast', host: 'nowcoast.noaa.gov', isCcBy: false },
  { key: 'mesonet', host: 'mesonet.agron.iastate.edu', isCcBy: false },
  { key: 'gibs', host: 'earthdata.nasa.gov', isCcBy: false },
  { key: 'nesdis', host: 'www.nesdis.noaa.gov', isCcBy: false },
  { key: 'droughtMonitor', host: 'droughtmonitor.unl.edu', isCcBy: false },
  { key: 'usgs', host: 'www.usgs.gov', isCcBy: false },
  { key: 'buoys', host: 'www.ndbc.noaa.gov', isCcBy: false },
  { key: 'googleMaps', host: 'maps.google.com', isCcBy: false },
] as const;

export function DataSources(): ReactNode {
  const { t } = useTranslation('about');
  const styles = useStyles();
  const { system } = useServices();
  return (
    <Screen title={t('sources.title')}>
      <AppText color="textSecondary">{t('sources.summary')}</AppText>
      {SOURCES.map(({ key, host, isCcBy }) => (
        <Card key={key} title={t(`sources.items.${key}.title`)} style={styles.card}>
          <AppText>{t(`sources.items.${key}.credit`)}</AppText>
          <View style={styles.links}>
            <TextLink
              label={host.replace(/^www\./, '')}
              onPress={() => system.openUrl(`https://${host}/`)}
            />
            {isCcBy && (
              <TextLink label={t('sources.license')} onPress={() => system.openUrl(CC_BY_URL)} />
            )}
          </View>
        </Card>
      ))}
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  card: { gap: SPACING.xs, paddingBottom: SPACING.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl },
}));

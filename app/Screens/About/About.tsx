import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { WeatherIcon } from '@Components/Forecast/WeatherIcon';
import { Card } from '@Components/Layout/Card';
import { Screen } from '@Components/Layout/Screen';
import { ListRow } from '@Components/Lists/ListRow';
import { ListSection } from '@Components/Lists/ListSection';
import { Disclaimer } from '@Components/Settings/Disclaimer';
import { RadarIllustration } from '@Components/States/RadarIllustration';
import { useServices } from '@Contexts/ServicesContext';
import { useTheme } from '@Contexts/ThemeContext';
import type { ScreenProps } from '@Types/navigation';
import { PARTLY_CLOUDY_CODE } from '@Utils/Forecast/weatherConditions';

const PAGES = [
  { routeName: 'Privacy', key: 'privacy', icon: 'lock-closed', hue: 'green' },
  { routeName: 'DataSources', key: 'sources', icon: 'earth', hue: 'blue' },
  { routeName: 'Licenses', key: 'licenses', icon: 'document-text', hue: 'purple' },
] as const;

export function About({ navigation }: ScreenProps<'About'>): ReactNode {
  const { t } = useTranslation(['about', 'common']);
  const { colors } = useTheme();
  const { appData } = useServices();
  return (
    <Screen title={t('title')}>
      <RadarIllustration size={120} color={colors.accentText}>
        <WeatherIcon isDay weatherCode={PARTLY_CLOUDY_CODE} size={72} />
      </RadarIllustration>
      <View style={{ alignItems: 'center' }}>
        <AppText variant="title">{t('common:appName')}</AppText>
        <AppText color="textSecondary">{t('version', { version: appData.getVersion() })}</AppText>
      </View>
      <Card>
        <Disclaimer />
      </Card>
      <ListSection>
        {PAGES.map(({ routeName, key, ...iconProps }) => (
          <ListRow
            key={key}
            {...iconProps}
            title={t(`${key}.title`)}
            subtitle={t(`${key}.subtitle`)}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </ListSection>
    </Screen>
  );
}

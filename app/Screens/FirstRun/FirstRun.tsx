import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@Components/AppText';
import { Button } from '@Components/Controls/Button';
import { WeatherIcon } from '@Components/Forecast/WeatherIcon';
import { Heading } from '@Components/Heading';
import { Icon } from '@Components/Icon';
import { AddPlaceButtons } from '@Components/Places/AddPlaceButtons';
import { Disclaimer } from '@Components/Settings/Disclaimer';
import { RadarIllustration } from '@Components/States/RadarIllustration';
import { useTheme } from '@Contexts/ThemeContext';
import { useStore, useStoreState } from '@Contexts/useStore';
import { settingsStore } from '@Stores/settingsStore';
import { PARTLY_CLOUDY_CODE } from '@Utils/Forecast/weatherConditions';
import { clampNumber } from '@Utils/numbers';

import { useStyles } from './styles';

/** The illustration fills the height not used by the disclaimer and its button. */
const DISCLAIMER_HEIGHT = 570;
const MIN_ILLUSTRATION_SIZE = 112;
const MAX_ILLUSTRATION_SIZE = 320;

export function FirstRun(): ReactNode {
  const { t } = useTranslation('firstRun');
  const styles = useStyles();
  const { colors, textScale } = useTheme();
  const freeHeight = useWindowDimensions().height - DISCLAIMER_HEIGHT * textScale;
  const size = clampNumber(freeHeight, MIN_ILLUSTRATION_SIZE, MAX_ILLUSTRATION_SIZE);
  const settings = useStore(settingsStore);
  const isAccepted = useStoreState(settingsStore, (state) => state.disclaimerAccepted);

  return (
    <LinearGradient
      colors={[colors.brandBackground, colors.background]}
      locations={[0, 0.55]}
      style={styles.screen}
    >
      <SafeAreaView style={styles.screen}>
        {/* The key resets the scroll offset for the second page. */}
        <ScrollView
          key={String(isAccepted)}
          style={styles.page}
          contentContainerStyle={styles.content}
        >
          {(isAccepted || freeHeight >= MIN_ILLUSTRATION_SIZE) && (
            <View style={styles.illustration}>
              <RadarIllustration size={size} color={colors.accentText}>
                {isAccepted ? (
                  <Icon name="location" size={size * 0.3} color="accentText" />
                ) : (
                  <WeatherIcon isDay weatherCode={PARTLY_CLOUDY_CODE} size={size * 0.6} />
                )}
              </RadarIllustration>
            </View>
          )}
          <Heading variant="display">{t(isAccepted ? 'placeTitle' : 'welcome')}</Heading>
          {isAccepted ? <AppText color="textSecondary">{t('placeBody')}</AppText> : <Disclaimer />}
        </ScrollView>
        <View style={styles.actions}>
          {isAccepted ? (
            <AddPlaceButtons />
          ) : (
            <Button
              label={t('accept')}
              onPress={() => settings.setState({ disclaimerAccepted: true })}
            />
          )}
        </View>
      </SafeAreaView>
    </LinearGradient>
  );
}

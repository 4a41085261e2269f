import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { Card } from '@Components/Layout/Card';
import { Screen } from '@Components/Layout/Screen';
import { Notice } from '@Components/Notice';
import { MAX_TEXT_SCALE } from '@Constants/limits';
import { useTheme } from '@Contexts/ThemeContext';
import { useStore, useStoreState } from '@Contexts/useStore';
import { settingsStore } from '@Stores/settingsStore';
import { formatPercent } from '@Utils/unitFormat';

import { TextScaleStepper } from './Components/TextScaleStepper';

export function TextSizeSettings(): ReactNode {
  const { t } = useTranslation('settings');
  const store = useStore(settingsStore);
  const chosenScale = useStoreState(settingsStore, (settings) => settings.textScale);
  const combinedScale = useTheme().textScale;
  return (
    <Screen
      title={t('textSize.title')}
      // The footer keeps the buttons at a fixed position while the text scale changes.
      footer={
        <TextScaleStepper
          value={chosenScale}
          onChange={(textScale) => store.setState({ textScale })}
        />
      }
    >
      <Card>
        <AppText variant="captionStrong" color="accentText">
          {t('textSize.sampleLabel')}
        </AppText>
        <AppText variant="heading">{t('textSize.sampleTitle')}</AppText>
        <AppText>{t('textSize.sampleBody')}</AppText>
      </Card>
      <AppText variant="caption" color="textSecondary">
        {t('textSize.hint', { max: formatPercent(MAX_TEXT_SCALE * 100) })}
      </AppText>
      {combinedScale !== chosenScale && (
        <Notice
          hue="blue"
          message={t('textSize.combined', { percent: formatPercent(combinedScale * 100) })}
        />
      )}
    </Screen>
  );
}

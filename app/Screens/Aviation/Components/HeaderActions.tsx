import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { IconButton } from '@Components/Controls/IconButton';
import { useNow } from '@Contexts/NowContext';
import { useIsNarrowLayout } from '@Hooks/useIsNarrowLayout';
import { formatTime } from '@Utils/timeFormat';

export function HeaderActions(): ReactNode {
  const { t } = useTranslation('aviation');
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const time = formatTime(useNow(), { timeZone: 'UTC', hourCycle: 'h24', isZoneHidden: true });
  return (
    <>
      {!isNarrow && (
        <AppText variant="mono" color="textSecondary" aria-label={t('clockLabel', { time })}>
          {t('clock', { time })}
        </AppText>
      )}
      <IconButton
        icon="calculator-outline"
        label={t('tools.calculators')}
        onPress={() => navigation.navigate('Calculators')}
      />
    </>
  );
}

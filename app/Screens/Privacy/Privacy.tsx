import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Card } from '@Components/Layout/Card';
import { Divider } from '@Components/Layout/Divider';
import { Screen } from '@Components/Layout/Screen';
import { Notice } from '@Components/Notice';

export function Privacy(): ReactNode {
  const { t } = useTranslation('about');
  const items = Object.values(t('privacy.items', { returnObjects: true }));
  return (
    <Screen title={t('privacy.title')}>
      <Notice icon="lock-closed" hue="green" message={t('privacy.summary')} />
      {items.map(({ title, content, recipient }) => (
        <Card key={title} title={title}>
          <AppText>{content}</AppText>
          <Divider />
          <View accessible>
            <AppText variant="captionStrong" color="accentText">
              {t('privacy.recipient')}
            </AppText>
            <AppText color="textSecondary">{recipient}</AppText>
          </View>
        </Card>
      ))}
      <AppText variant="caption" color="textSecondary">
        {t('privacy.address')}
      </AppText>
    </Screen>
  );
}

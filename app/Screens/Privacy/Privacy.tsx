import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { TextLink } from '@Components/Controls/TextLink';
import { Heading } from '@Components/Heading';
import { Card } from '@Components/Layout/Card';
import { Divider } from '@Components/Layout/Divider';
import { Screen } from '@Components/Layout/Screen';
import { Notice } from '@Components/Notice';
import { useServices } from '@Contexts/ServicesContext';

export function Privacy(): ReactNode {
  const { t } = useTranslation('about');
  const { http, system } = useServices();
  const items = Object.values(t('privacy.items', { returnObjects: true }));
  const practices = Object.values(t('privacy.practices', { returnObjects: true }));
  return (
    <Screen title={t('privacy.title')}>
      <Notice icon="lock-closed" hue="green" message={t('privacy.summary')}>
        <TextLink
          label={t('privacy.openPage')}
          onPress={() => system.openUrl(`${http.baseUrl}/privacy`)}
        />
      </Notice>
      <Heading variant="title">{t('privacy.subtitle')}</Heading>
      {items.map(({ title, content, recipient }) => (
        <Card key={title} title={title}>
          <AppText>{content}</AppText>
          <Divider />
          <View accessible>
            <AppText variant="captionStrong" color="accentText">
              {t('privacy.recipientLabel')}
            </AppText>
            <AppText color="textSecondary">{recipient}</AppText>
          </View>
        </Card>
      ))}
      <Heading variant="title">{t('practicesTitle')}</Heading>
      {practices.map(({ title, content }) => (
        <Card key={title} title={title}>
          <AppText>{content}</AppText>
        </Card>
      ))}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryTile } from '@Components/Controls/CategoryTile';
import { Heading } from '@Components/Heading';
import { WrapRow } from '@Components/Layout/WrapRow';
import { GUIDE_GROUPS } from '@Constants/guidePages';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

export function TopicGrid(): ReactNode {
  const { t } = useTranslation('guide');
  const styles = useStyles();
  const navigation = useNavigation();
  return GUIDE_GROUPS.map((group) => (
    <View key={group.id} style={styles.group}>
      <Heading>{t(`groups.${group.id}`)}</Heading>
      <WrapRow variant="tiles">
        {group.pages.map(({ id, icon, hue }) => (
          <CategoryTile
            key={id}
            icon={icon}
            hue={hue}
            title={t(`pages.${id}.title`)}
            subtitle={t(`pages.${id}.subtitle`)}
            onPress={() => navigation.navigate('GuidePage', { pageId: id })}
          />
        ))}
      </WrapRow>
    </View>
  ));
}

const useStyles = createStyles(() => ({
  group: { gap: SPACING.md, marginTop: SPACING.sm },
}));

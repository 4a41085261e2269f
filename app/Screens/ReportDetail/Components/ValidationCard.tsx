import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Heading } from '@Components/Heading';
import { Icon } from '@Components/Icon';
import { Card } from '@Components/Layout/Card';
import { Divider } from '@Components/Layout/Divider';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { preventUnitWrap } from '@Utils/Aviation/aviationFormat';

import type { ValidationError } from '../validationErrors';

export function ValidationCard({ errors }: { errors: ValidationError[] }): ReactNode {
  const { t } = useTranslation('report');
  const styles = useStyles();
  return (
    <Card testID="validation-card">
      <View style={styles.title}>
        <Icon name="warning" size={18} color="orange" />
        <Heading>{t('validation.title')}</Heading>
      </View>
      {errors.map(({ groups, message }, index) => (
        <Fragment key={index}>
          <Divider />
          <View accessible>
            {groups.length > 0 && (
              <AppText variant="mono" color="orange">
                {groups.map(({ text }) => text).join(' ')}
              </AppText>
            )}
            <AppText>{preventUnitWrap(message)}</AppText>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyles(() => ({
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
}));

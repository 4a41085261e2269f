import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Heading } from '@Components/Heading';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { formatMonthAndDay } from '@Utils/timeFormat';

import { FIELDS } from '../entries';
import { COLUMN_FLEX, useTableLayout } from '../tableStyles';

/** Screen readers skip the column names, because each row's label includes them. */
export function DayHeader({ date }: { date: string }): ReactNode {
  const { t } = useTranslation('observations');
  const styles = useStyles();
  const isStacked = useTableLayout() === 'stacked';
  return (
    <View style={styles.header}>
      <Heading variant="captionStrong" style={{ flex: COLUMN_FLEX.time }}>
        {formatMonthAndDay(date)}
      </Heading>
      {!isStacked &&
        FIELDS.map((field) => (
          <AppText
            key={field}
            aria-hidden
            variant="caption"
            color="textSecondary"
            style={{ flex: COLUMN_FLEX[field], textAlign: 'right' }}
          >
            {t(`columns.${field}`)}
          </AppText>
        ))}
    </View>
  );
}

const useStyles = createStyles(() => ({
  header: { flexDirection: 'row', paddingTop: SPACING.md, paddingBottom: SPACING.sm },
}));

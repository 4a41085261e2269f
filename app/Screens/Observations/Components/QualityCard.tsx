import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Heading } from '@Components/Heading';
import { Card } from '@Components/Layout/Card';
import { SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import type { ObservationField } from '@Types/observations';

import { countValues, type Entry, FIELDS } from '../entries';
import { useTableLayout } from '../tableStyles';
import { COUNT_COLUMNS, QualityRow } from './QualityRow';

interface QualityCardProps {
  entries: Entry[];
  selectedField: ObservationField;
  onSelectField: (field: ObservationField) => void;
}

function QualityHeadline({ entries }: { entries: Entry[] }): ReactNode {
  const { t } = useTranslation('observations');
  const { suspect, missing } = countValues(entries, ...FIELDS);
  const findings = [
    suspect > 0 && t('summary.suspect', { count: suspect }),
    missing > 0 && t(suspect > 0 ? 'summary.alsoMissing' : 'summary.missing', { count: missing }),
  ];
  return (
    <Heading variant="title" color={suspect > 0 ? 'orange' : 'textPrimary'}>
      {findings.filter(Boolean).join(', ') || t('summary.allPassed')}
    </Heading>
  );
}

export function QualityCard({
  entries,
  selectedField,
  onSelectField,
}: QualityCardProps): ReactNode {
  const { t } = useTranslation('observations');
  const { textScale } = useTheme();
  const styles = useStyles();
  const isStacked = useTableLayout() === 'stacked';
  return (
    <Card style={styles.card}>
      <QualityHeadline entries={entries} />
      <View style={styles.header}>
        <AppText variant="caption" color="textSecondary" style={styles.title}>
          {t('summary.reportCount', { count: entries.filter(({ raw }) => raw !== null).length })}
        </AppText>
        {!isStacked &&
          COUNT_COLUMNS.map(({ status, width }) => (
            <AppText
              key={status}
              aria-hidden
              variant="axis"
              color="textSecondary"
              style={{ width: width * textScale, textAlign: 'right' }}
            >
              {t(`qc.${status}`)}
            </AppText>
          ))}
      </View>
      <View role="radiogroup" aria-label={t('summary.groupLabel')}>
        {FIELDS.map((field) => (
          <QualityRow
            key={field}
            field={field}
            counts={countValues(entries, field)}
            isSelected={field === selectedField}
            onPress={() => onSelectField(field)}
          />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  card: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'baseline' },
  title: { flex: 1 },
}));

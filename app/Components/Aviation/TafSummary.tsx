import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { ChevronRow } from '@Components/Controls/ChevronRow';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { useOpenReport } from '@Hooks/Aviation/useOpenReport';
import type { Airfield, StationLookup } from '@Types/aviation';

import { NextChangeText } from './NextChangeText';
import { RawReportButton } from './RawReportButton';
import { TafFeedCaution } from './TafFeedCaution';
import { TafTimeline } from './TafTimeline';

interface TafSummaryProps {
  lookup: StationLookup;
  airfield: Airfield;
}

export function TafSummary({ lookup, airfield }: TafSummaryProps): ReactNode {
  const { t } = useTranslation('aviation');
  const styles = useStyles();
  const openReport = useOpenReport();
  const { tafFetchedAt } = lookup;
  const { taf, metar } = lookup.stations[0] ?? {};
  if (tafFetchedAt === null) return <TafFeedCaution lookup={lookup} />;

  const origin = { source: lookup.source, fetchedAt: tafFetchedAt };
  return (
    <>
      {taf ? (
        <View>
          <ChevronRow onPress={() => openReport(taf, origin)} style={styles.title}>
            <NextChangeText taf={taf} />
          </ChevronRow>
          <View style={styles.forecast}>
            <TafTimeline taf={taf} metar={metar} airfield={airfield} />
            <RawReportButton report={taf} origin={origin} />
          </View>
        </View>
      ) : (
        <AppText color="textSecondary">{t('taf.none')}</AppText>
      )}
      <TafFeedCaution lookup={lookup} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  title: {
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  forecast: { gap: SPACING.md },
}));

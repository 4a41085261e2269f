import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { useOpenReport } from '@Hooks/Aviation/useOpenReport';
import type { AviationReport, StationLookup } from '@Types/aviation';
import { formatZuluTime } from '@Utils/Aviation/aviationFormat';

import { CardLink } from './CardLink';
import { RawReportButton } from './RawReportButton';
import { TafFeedCaution } from './TafFeedCaution';
import { TafTimeline } from './TafTimeline';

function getIssueKind(taf: AviationReport): 'amended' | 'corrected' | 'issued' {
  if (taf.isAmendment) return 'amended';
  return taf.isCorrection ? 'corrected' : 'issued';
}

interface TafSummaryProps {
  taf: AviationReport | null;
  lookup: StationLookup;
}

export function TafSummary({ taf, lookup }: TafSummaryProps): ReactNode {
  const { t } = useTranslation('aviation');
  const styles = useStyles();
  const openReport = useOpenReport();
  const { tafFetchedAt } = lookup;
  if (tafFetchedAt === null) return <TafFeedCaution lookup={lookup} />;

  const origin = { source: lookup.source, fetchedAt: tafFetchedAt };
  return (
    <>
      {taf ? (
        <View>
          <CardLink title={t('taf.title')} onPress={() => openReport(taf, origin)}>
            {taf.observedAt &&
              t(`taf.${getIssueKind(taf)}`, { time: formatZuluTime(taf.observedAt) })}
          </CardLink>
          <View style={styles.forecast}>
            <TafTimeline taf={taf} />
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

const useStyles = createStyles(() => ({ forecast: { gap: SPACING.md } }));

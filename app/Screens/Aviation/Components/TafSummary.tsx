import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { TafTimeline } from '@Components/Aviation/TafTimeline';
import { MINUTE_MS } from '@Constants/durations';
import { SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles } from '@Contexts/ThemeContext';
import { useOpenReport } from '@Hooks/useOpenReport';
import type { AviationReport, StationLookup } from '@Types/aviation';
import { formatZuluTime } from '@Utils/aviationFormat';
import { formatAge } from '@Utils/timeFormat';

import { CardLink } from './CardLink';
import { RawReportButton } from './RawReportButton';

/** The server polls TAFs separately, so they can fall behind METARs in the same response. */
const MAX_TAF_LAG_MS = 20 * MINUTE_MS;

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
  const now = useNow();
  const { tafFetchedAt } = lookup;
  if (tafFetchedAt === null) return <AppText color="orange">{t('taf.unavailable')}</AppText>;

  const origin = { source: lookup.source, fetchedAt: tafFetchedAt };
  const isLagging = Date.parse(lookup.fetchedAt) - Date.parse(tafFetchedAt) > MAX_TAF_LAG_MS;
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
      {isLagging && (
        <AppText variant="caption" color="orange">
          {t('taf.outdated', { age: formatAge(tafFetchedAt, now) })}
        </AppText>
      )}
    </>
  );
}

const useStyles = createStyles(() => ({ forecast: { gap: SPACING.md } }));

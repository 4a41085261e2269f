import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RawReportText } from '@Components/Aviation/RawReportText';
import { TextLink } from '@Components/Controls/TextLink';
import { SPACING } from '@Constants/layout';
import { useUnits } from '@Hooks/useUnits';
import type { SourcedData } from '@Types/api';

import type { Entry } from '../entries';
import { listEntryReasons } from '../formatReasons';
import { QcNote } from './QcNote';

export function EntryDetail({ entry, origin }: { entry: Entry; origin: SourcedData }): ReactNode {
  const { t } = useTranslation('observations');
  const navigation = useNavigation();
  const units = useUnits();
  const { raw, time } = entry;
  const { source, fetchedAt } = origin;

  if (raw === null) {
    return (
      <View style={{ paddingBottom: SPACING.md }}>
        <QcNote status="missing" text={t('table.missedReportDetail')} />
      </View>
    );
  }
  return (
    <>
      <View style={{ gap: SPACING.sm }}>
        {listEntryReasons(entry, units).map((text) => (
          <QcNote key={text} status="suspect" text={text} />
        ))}
        <RawReportText report={{ type: 'METAR', raw, groups: [] }} />
      </View>
      <TextLink
        label={t('table.decode')}
        onPress={() =>
          navigation.navigate('ReportDetail', {
            raw,
            referenceTime: time,
            origin: { source, fetchedAt },
          })
        }
      />
    </>
  );
}

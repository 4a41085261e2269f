import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { RawReportText } from '@Components/Aviation/RawReportText';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { Card } from '@Components/Layout/Card';
import { ScreenFrame } from '@Components/Layout/Screen';
import { ScreenList } from '@Components/Layout/ScreenList';
import { SourceFooter } from '@Components/States/SourceFooter';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import type { ScreenProps } from '@Types/navigation';

import { EditReportButton } from './Components/EditReportButton';
import { IgnoredTextNotice } from './Components/IgnoredTextNotice';
import { ReportTags } from './Components/ReportTags';
import { formatReportTitle } from './reportTypes';

export function PastedReports({ navigation, route }: ScreenProps<'PastedReports'>): ReactNode {
  const { t } = useTranslation('report');
  const styles = useStyles();
  const { reports, ignoredTexts } = route.params;

  return (
    <ScreenFrame
      title={t('paste.listTitle', { count: reports.length })}
      footer={<EditReportButton label={t('paste.editText')} />}
    >
      <ScreenList
        hasFooter
        data={reports}
        keyExtractor={(report, index) => `${report.id}:${index}`}
        ListHeaderComponent={
          ignoredTexts.length > 0 ? <IgnoredTextNotice texts={ignoredTexts} /> : null
        }
        ListFooterComponent={<SourceFooter source={t('paste.source')} />}
        renderItem={({ item: report }) => (
          <Touchable
            onPress={() => navigation.navigate('ReportDetail', { report, isUserText: true })}
          >
            <Card style={styles.card}>
              <View style={styles.title}>
                <AppText variant="heading">{formatReportTitle(report)}</AppText>
                <Icon name="chevron-forward" size={18} color="textSecondary" />
              </View>
              <ReportTags isUserText report={report} />
              <RawReportText report={report} />
            </Card>
          </Touchable>
        )}
      />
    </ScreenFrame>
  );
}

const useStyles = createStyles(() => ({
  card: { gap: SPACING.sm },
  title: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));

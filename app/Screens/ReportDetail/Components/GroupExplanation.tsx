import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { ReportGroupGuideLink } from '@Components/Learning/ReportGroupGuideLink';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import type { ReportGroup } from '@Types/aviation';
import { preventUnitWrap } from '@Utils/Aviation/aviationFormat';

interface GroupExplanationProps {
  group: ReportGroup;
  note?: string | null;
}

export function GroupExplanation({ group, note }: GroupExplanationProps): ReactNode {
  const { t } = useTranslation('report');
  const styles = useStyles();
  const detail = group.decodedText === null ? t('groups.notDecodedDetail') : note;
  return (
    <View testID="group-explanation" aria-live="polite" style={styles.box}>
      <AppText variant="heading">
        {preventUnitWrap(group.decodedText ?? t('groups.notDecoded'))}
      </AppText>
      {detail ? <AppText color="textSecondary">{detail}</AppText> : null}
      <ReportGroupGuideLink group={group} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    alignItems: 'flex-start',
    padding: SPACING.md,
    borderRadius: RADIUS.input,
    backgroundColor: colors.background,
  },
}));

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@Components/Controls/Chip';
import { WrapRow } from '@Components/Layout/WrapRow';
import type { ReportGroup } from '@Types/aviation';
import { getGroupSectionId } from '@Utils/Learning/Guide/reportGroupSections';

export function ReportGroupGuideLink({ group }: { group: ReportGroup }): ReactNode {
  const { t } = useTranslation('guide');
  const navigation = useNavigation();
  const lookup = { text: group.text, sectionId: getGroupSectionId(group) };
  return (
    <WrapRow variant="chips">
      <Chip
        icon="book-outline"
        label={t('lookUp')}
        onPress={() => navigation.navigate('Guide', { lookup })}
      />
    </WrapRow>
  );
}

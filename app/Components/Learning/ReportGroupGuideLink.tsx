import type { ReactNode } from 'react';

import { WrapRow } from '@Components/Layout/WrapRow';
import type { ReportGroup } from '@Types/aviation';
import { getGroupSectionId } from '@Utils/Learning/Guide/reportGroupSections';

import { GuideLookupChip } from './GuideLookupChip';

export function ReportGroupGuideLink({ group }: { group: ReportGroup }): ReactNode {
  return (
    <WrapRow variant="chips">
      <GuideLookupChip text={group.text} sectionId={getGroupSectionId(group)} />
    </WrapRow>
  );
}

import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Card } from '@Components/Layout/Card';
import { SPACING } from '@Constants/layout';
import { useServices } from '@Contexts/ServicesContext';
import { createStyles } from '@Contexts/ThemeContext';
import type { Conditions, ReportGroup } from '@Types/aviation';

import { explainGroupEffect } from '../categoryExplanation';
import type { ReportRow } from '../reportRows';
import { DecodedTable } from './DecodedTable';
import { GroupChips } from './GroupChips';
import { GroupExplanation } from './GroupExplanation';

interface ReportSectionProps extends PropsWithChildren {
  groups: ReportGroup[];
  invalidGroups: ReportGroup[];
  rows: ReportRow[];
  /** Rendered between the groups and the table, which then are separate cards. */
  validationCard?: ReactNode;
  /** Given when the groups determine a flight category. */
  conditions?: Conditions;
  initialGroup?: ReportGroup;
  hasHint?: boolean;
}

/** Raw groups and their decoded table, with one selection. `children` are shown above them. */
export function ReportSection({
  groups,
  invalidGroups,
  rows,
  validationCard,
  conditions,
  initialGroup,
  hasHint,
  children,
}: ReportSectionProps): ReactNode {
  const { t } = useTranslation('report');
  const styles = useStyles();
  const { system } = useServices();
  const [selectedGroup, setSelectedGroup] = useState(initialGroup);

  function selectGroup(group: ReportGroup): void {
    system.playSelectionHaptic();
    setSelectedGroup(group);
  }

  const selectionProps = { selectedGroup, onSelect: selectGroup };
  const table = <DecodedTable rows={rows} {...selectionProps} />;
  return (
    <>
      <Card testID="report-section" style={styles.card}>
        <View style={styles.groups}>
          {children}
          <GroupChips groups={groups} invalidGroups={invalidGroups} {...selectionProps} />
          {selectedGroup && (
            <GroupExplanation
              group={selectedGroup}
              note={conditions && explainGroupEffect(selectedGroup, groups, conditions)}
            />
          )}
          {!selectedGroup && hasHint && <AppText color="textSecondary">{t('groups.hint')}</AppText>}
        </View>
        {!validationCard && table}
      </Card>
      {validationCard}
      {validationCard && rows.length > 0 ? (
        <Card style={styles.card}>
          <View style={styles.separateTable}>{table}</View>
        </Card>
      ) : null}
    </>
  );
}

const useStyles = createStyles(() => ({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  // Clips the top border of the first row.
  separateTable: { marginTop: -1 },
  groups: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import type { ReportGroup } from '@Types/aviation';

export interface GroupSelectionProps {
  selectedGroup: ReportGroup | undefined;
  onSelect: (group: ReportGroup) => void;
}

export function GroupChips({
  groups,
  invalidGroups,
  selectedGroup,
  onSelect,
}: GroupSelectionProps & { groups: ReportGroup[]; invalidGroups: ReportGroup[] }): ReactNode {
  const { t } = useTranslation('report');
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('groups.label')} style={styles.chips}>
      {groups.map((group, index) => {
        const isSelected = group === selectedGroup;
        const isDecoded = group.decodedText !== null;
        const isInvalid = invalidGroups.includes(group);
        const label = isDecoded ? group.text : t('groups.notDecodedLabel', { text: group.text });
        return (
          <Touchable
            key={index}
            role="radio"
            aria-checked={isSelected}
            aria-label={isInvalid ? t('groups.invalidLabel', { label }) : label}
            accessibilityHint={group.decodedText ?? undefined}
            onPress={() => onSelect(group)}
            style={styles.touchArea}
          >
            <View
              style={[
                styles.chip,
                !isDecoded && styles.undecoded,
                isInvalid && isDecoded && styles.invalid,
                isSelected && styles.selected,
              ]}
            >
              <AppText variant="mono" color={isSelected ? 'onAccent' : 'textPrimary'}>
                {group.text}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, hues, outline }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  touchArea: { maxWidth: '100%', paddingVertical: SPACING.xs },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.surfaceRaised,
    ...outline,
  },
  undecoded: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: hues.orange.text,
    backgroundColor: colors.surface,
  },
  invalid: { paddingTop: 3, borderBottomWidth: 3, borderBottomColor: hues.orange.text },
  selected: { backgroundColor: colors.accent },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@Components/Controls/IconButton';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

import { RowLabel, type RowLabelProps } from './RowLabel';

const ACTION_ICONS = {
  add: { icon: 'add-circle', color: 'green' },
  remove: { icon: 'remove-circle', color: 'red' },
} as const;

interface EditableRowProps extends RowLabelProps {
  action: keyof typeof ACTION_ICONS;
  actionLabel: string;
  onAction: () => void;
  dragHandle?: ReactNode;
}

/** An item that the user adds to, removes from or moves within a `SortableList`. */
export function EditableRow({
  action,
  actionLabel,
  onAction,
  dragHandle,
  ...labelProps
}: EditableRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <RowLabel {...labelProps} />
      <IconButton
        variant="plain"
        {...ACTION_ICONS[action]}
        label={actionLabel}
        onPress={onAction}
      />
      {dragHandle}
    </View>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    ...outline,
  },
}));

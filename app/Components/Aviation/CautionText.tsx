import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';

import { AppText } from '../AppText';
import { Icon } from '../Icon';

export function CautionText({ message }: { message: string }): ReactNode {
  const styles = useStyles();
  const { text } = useTheme();
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name="warning" size={text.caption.fontSize} color="orange" />
      </View>
      <AppText variant="caption" color="orange" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ text }) => ({
  row: { flexDirection: 'row', gap: SPACING.xs },
  icon: { height: text.caption.lineHeight, justifyContent: 'center' },
  message: { flex: 1 },
}));

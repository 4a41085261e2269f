import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

import { QC_HUES } from '../entries';

const ICONS = { suspect: 'alert-circle', missing: 'ellipse-outline' } as const;

export function QcNote({ status, text }: { status: keyof typeof ICONS; text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <View style={styles.icon}>
        <Icon name={ICONS[status]} size={16} color={QC_HUES[status]} />
      </View>
      <AppText variant="caption" color={status === 'suspect' ? 'orange' : 'textSecondary'}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ text }) => ({
  note: { flexDirection: 'row', gap: SPACING.sm },
  icon: { height: text.caption.lineHeight, justifyContent: 'center' },
}));

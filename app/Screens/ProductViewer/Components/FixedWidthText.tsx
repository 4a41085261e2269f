import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@Components/AppText';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

/** Keeps columns aligned by scrolling sideways instead of wrapping. */
export function FixedWidthText({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView horizontal persistentScrollbar style={styles.frame}>
      <View style={styles.content}>
        {/* iOS draws nothing for a single text view that is many screens tall. */}
        {text.split('\n\n').map((paragraph, index) => (
          <AppText key={index} selectable variant="mono" style={styles.text}>
            {paragraph}
          </AppText>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, outline, text }) => ({
  frame: { flexGrow: 0, borderRadius: RADIUS.input, backgroundColor: colors.surface, ...outline },
  content: { gap: text.mono.lineHeight, padding: SPACING.md },
  // The font would join sequences such as "..." and "->" into programming ligatures.
  text: { fontVariant: ['no-contextual'] },
}));

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '@Components/AppText';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { useMeasuredWidth } from '@Hooks/useMeasuredWidth';

/** Keeps columns aligned by scrolling sideways instead of wrapping. */
export function FixedWidthText({ text }: { text: string }): ReactNode {
  const { t } = useTranslation('products');
  const styles = useStyles();
  const [frameWidth, handleLayout] = useMeasuredWidth();
  const [contentWidth, setContentWidth] = useState(0);
  const isClipped = frameWidth > 0 && contentWidth > frameWidth + SPACING.md;
  return (
    <>
      {isClipped && (
        <AppText aria-hidden variant="caption" color="textSecondary">
          {t('text.scrollHint')}
        </AppText>
      )}
      <ScrollView
        horizontal
        persistentScrollbar
        style={styles.frame}
        onLayout={handleLayout}
        onContentSizeChange={(width) => setContentWidth(width)}
      >
        <View style={styles.content}>
          {/* iOS draws nothing for a single text view that is many screens tall. */}
          {text.split('\n\n').map((paragraph, index) => (
            <AppText key={index} selectable variant="mono" style={styles.text}>
              {paragraph}
            </AppText>
          ))}
        </View>
      </ScrollView>
    </>
  );
}

const useStyles = createStyles(({ colors, outline, text }) => ({
  frame: { flexGrow: 0, borderRadius: RADIUS.input, backgroundColor: colors.surface, ...outline },
  content: { gap: text.mono.lineHeight, padding: SPACING.md },
  // The font would join sequences such as "..." and "->" into programming ligatures.
  text: { fontVariant: ['no-contextual'] },
}));

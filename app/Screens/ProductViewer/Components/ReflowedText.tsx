import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Heading } from '@Components/Heading';
import { Divider } from '@Components/Layout/Divider';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import type { ApiSchemas } from '@Types/api';
import type { ProductText } from '@Types/product';

import { addSlashBreaks } from '../addSlashBreaks';
import { FixedWidthText } from './FixedWidthText';
import { ValidityNote } from './ValidityNote';

const READING_LINE_HEIGHT_RATIO = 1.5;

function TextBlock({ kind, text, validity }: ApiSchemas['ProductTextBlock']): ReactNode {
  const styles = useStyles();
  if (validity) return <ValidityNote {...validity} />;

  const paragraph = (
    <AppText selectable style={styles.paragraph}>
      {text}
    </AppText>
  );
  switch (kind) {
    case 'table':
      return <FixedWidthText text={text} />;
    case 'headline':
      return (
        <View style={styles.headline}>
          <AppText selectable variant="heading">
            {addSlashBreaks(text)}
          </AppText>
        </View>
      );
    case 'subheading':
      return <Heading>{addSlashBreaks(text)}</Heading>;
    case 'note':
      return (
        <AppText selectable variant="caption" color="textSecondary">
          {text}
        </AppText>
      );
    case 'bullet':
      return (
        <View style={styles.bullet}>
          <AppText aria-hidden color="teal" style={[styles.paragraph, styles.marker]}>
            •
          </AppText>
          {paragraph}
        </View>
      );
    default:
      return paragraph;
  }
}

interface ReflowedTextProps {
  text: ProductText;
  /** `y` is relative to the parent of this component. */
  onSectionLayout: (index: number, y: number) => void;
}

export function ReflowedText({ text, onSectionLayout }: ReflowedTextProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      {text.sections.map(({ title, blocks }, index) => (
        <View
          key={index}
          style={styles.section}
          onLayout={({ nativeEvent }) => onSectionLayout(index, nativeEvent.layout.y)}
        >
          {index > 0 && <Divider />}
          {title !== null && <Heading color="teal">{addSlashBreaks(title)}</Heading>}
          {blocks.map((block, blockIndex) => (
            <TextBlock key={blockIndex} {...block} />
          ))}
        </View>
      ))}
      {text.byline !== null && <TextBlock kind="note" text={text.byline} validity={null} />}
    </>
  );
}

const useStyles = createStyles(({ hues, outline, text }) => ({
  section: { gap: SPACING.md, paddingTop: SPACING.xs },
  paragraph: {
    fontSize: text.heading.fontSize,
    lineHeight: Math.round(text.heading.fontSize * READING_LINE_HEIGHT_RATIO),
  },
  headline: {
    padding: SPACING.md,
    borderRadius: RADIUS.input,
    backgroundColor: hues.indigo.tint,
    ...outline,
  },
  bullet: { flexDirection: 'row', gap: SPACING.sm },
  marker: { flexShrink: 0 },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Card } from '@Components/Layout/Card';

import { reflowAlertText } from '../alertText';

export function LabeledText({ label, text }: { label: string | null; text: string }): ReactNode {
  return (
    <View>
      {label !== null && (
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
      )}
      <AppText selectable>{text}</AppText>
    </View>
  );
}

/** Renders nothing for blank `text`. */
export function AlertTextCard({ title, text }: { title: string; text: string | null }): ReactNode {
  const paragraphs = reflowAlertText(text ?? '');
  if (paragraphs.length === 0) return null;
  return (
    <Card title={title}>
      {paragraphs.map((paragraph, index) => (
        <LabeledText key={index} {...paragraph} />
      ))}
    </Card>
  );
}

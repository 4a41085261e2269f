import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CautionText } from './CautionText';

export function CautionList({ messages }: { messages: string[] }): ReactNode {
  if (messages.length === 0) return null;
  return (
    <View style={{ gap: 2 }}>
      {messages.map((message, index) => (
        <CautionText key={index} message={message} />
      ))}
    </View>
  );
}

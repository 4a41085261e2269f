import type { ReactNode } from 'react';

import { CautionText } from './CautionText';

export function CautionList({ messages }: { messages: string[] }): ReactNode {
  return messages.map((message, index) => <CautionText key={index} message={message} />);
}

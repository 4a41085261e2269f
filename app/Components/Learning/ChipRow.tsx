import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@Constants/layout';

const ROW_STYLE = { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm } as const;

export function ChipRow({ children }: PropsWithChildren): ReactNode {
  return <View style={ROW_STYLE}>{children}</View>;
}

import type { ComponentProps, ReactNode } from 'react';

import { AppText } from './AppText';

/** Text that screen readers list among a screen's headings. */
export function Heading(textProps: ComponentProps<typeof AppText>): ReactNode {
  return <AppText role="heading" variant="heading" {...textProps} />;
}

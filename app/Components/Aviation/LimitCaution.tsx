import type { ReactNode } from 'react';

import type { LimitName } from '@Types/aviation';
import { formatLimitMessage } from '@Utils/Aviation/limitFormat';

import { CautionText } from './CautionText';

/** Names the exceeded personal limits, if there are any. */
export function LimitCaution({ names }: { names: LimitName[] }): ReactNode {
  return names.length > 0 && <CautionText message={formatLimitMessage('exceeded', names)} />;
}

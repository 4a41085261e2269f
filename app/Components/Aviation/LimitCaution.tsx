import type { ReactNode } from 'react';

import type { LimitName } from '@Types/aviation';
import { formatExceededLimits } from '@Utils/Aviation/conditionsFormat';

import { CautionText } from './CautionText';

/** Names the exceeded personal limits, if there are any. */
export function LimitCaution({ names }: { names: LimitName[] }): ReactNode {
  return names.length > 0 && <CautionText message={formatExceededLimits(names)} />;
}

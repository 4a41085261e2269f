import type { ReactNode } from 'react';

import { AppText } from '@Components/AppText';
import { Card } from '@Components/Layout/Card';
import { SPACING } from '@Constants/layout';
import { MAX_QUESTION_TEXT_LENGTH } from '@Constants/learningLimits';
import { truncateText } from '@Utils/text';

export function UnusedLineCard({ location, text }: { location: string; text: string }): ReactNode {
  return (
    <Card style={{ gap: SPACING.xs }}>
      <AppText variant="captionStrong" color="textSecondary">
        {location}
      </AppText>
      <AppText selectable>{truncateText(text, MAX_QUESTION_TEXT_LENGTH)}</AppText>
    </Card>
  );
}

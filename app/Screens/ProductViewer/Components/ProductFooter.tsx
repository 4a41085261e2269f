import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SourceFooter } from '@Components/States/SourceFooter';
import { SPACING } from '@Constants/layout';
import { useIssueTime } from '@Hooks/Products/useIssueTime';
import { joinDetails } from '@Utils/text';

import type { ViewerProps } from '../viewerProps';

/** The issue time replaces the update time, which would make an old product look new. */
export function ProductFooter({ summary, query }: ViewerProps): ReactNode {
  const issueTime = useIssueTime(query.data);
  return (
    // The extra width fits most providers' names on one line at 390 points.
    <View style={{ marginHorizontal: -SPACING.sm }}>
      <SourceFooter
        source={joinDetails([issueTime, summary.source])}
        query={issueTime ? undefined : query}
      />
    </View>
  );
}

import type { ReactNode } from 'react';

import { TextLink } from '@Components/Controls/TextLink';
import { WrapRow } from '@Components/Layout/WrapRow';
import { Notice } from '@Components/Notice';
import { SPACING } from '@Constants/layout';
import type { MapNotice } from '@Hooks/Radar/useMapNotices';

const ACTIONS_STYLE = {
  maxWidth: '100%',
  columnGap: SPACING.lg,
  marginBottom: -SPACING.md,
} as const;

export function NoticeList({ notices }: { notices: MapNotice[] }): ReactNode {
  return notices.map(({ icon, hue, message, actions = [] }) => (
    <Notice key={message} icon={icon} hue={hue} message={message}>
      {actions.length > 0 && (
        <WrapRow style={ACTIONS_STYLE}>
          {actions.map((action) => (
            <TextLink key={action.label} {...action} />
          ))}
        </WrapRow>
      )}
    </Notice>
  ));
}

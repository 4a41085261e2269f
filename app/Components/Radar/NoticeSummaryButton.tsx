import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { Sheet } from '@Components/Overlays/Sheet';
import { useTheme } from '@Contexts/ThemeContext';
import type { MapNotice } from '@Hooks/Radar/useMapNotices';
import { useIosAnnouncement } from '@Hooks/useIosAnnouncement';

import { MapPillButton } from './MapPillButton';
import { NoticeList } from './NoticeList';

interface NoticeSummaryButtonProps {
  notices: MapNotice[];
  isIconOnly?: boolean;
}

/** One line for `notices`, which must not be empty. It opens a sheet with their full text. */
export function NoticeSummaryButton({ notices, isIconOnly }: NoticeSummaryButtonProps): ReactNode {
  const { t } = useTranslation('radar', { keyPrefix: 'summaries' });
  const { hues } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const { icon = 'warning', hue = 'orange', summary } = notices[0] ?? {};
  const fullText = notices.map(({ message }) => message).join(' ');
  useIosAnnouncement(hue === 'indigo' ? undefined : notices[0]?.message);
  return (
    <>
      <MapPillButton
        label={fullText}
        onPress={() => setIsOpen(true)}
        backgroundColor={hues[hue].tint}
      >
        <Icon name={icon} size={18} color={hue} />
        {!isIconOnly && (
          <>
            <AppText variant="captionStrong" numberOfLines={1}>
              {notices.length > 1
                ? t('withOthers', { summary, count: notices.length - 1 })
                : summary}
            </AppText>
            <Icon name="chevron-forward" size={18} />
          </>
        )}
      </MapPillButton>
      <Sheet title={t('title')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <NoticeList notices={notices} />
      </Sheet>
    </>
  );
}

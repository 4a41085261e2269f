import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { TextLink } from '@Components/Controls/TextLink';
import { Notice } from '@Components/Notice';

const PREVIEW_LENGTH = 80;

export function IgnoredTextNotice({ texts }: { texts: string[] }): ReactNode {
  const { t } = useTranslation('report');
  const [isExpanded, setIsExpanded] = useState(false);
  const text = texts.join(' … ');
  const isLong = text.length > PREVIEW_LENGTH;
  return (
    <Notice hue="gray" message={t('paste.ignored')}>
      <AppText variant="mono">
        {isLong && !isExpanded ? `${text.slice(0, PREVIEW_LENGTH)}…` : text}
      </AppText>
      {isLong && (
        <TextLink
          label={t(isExpanded ? 'paste.showLess' : 'paste.showAll')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Notice>
  );
}

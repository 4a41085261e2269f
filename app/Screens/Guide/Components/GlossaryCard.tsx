import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { GuideCard } from '@Components/Learning/GuideCard';
import { SPACING } from '@Constants/layout';
import type { GlossaryEntry } from '@Types/guide';
import { attachUnits } from '@Utils/Learning/Guide/guideFormat';

export function GlossaryCard({ entry }: { entry: GlossaryEntry }): ReactNode {
  const { term, aliases, definition } = entry;
  const { t } = useTranslation('askAi');
  return (
    <GuideCard
      title={term}
      aliases={aliases}
      aiPrompt={t('requests.explainTerm', { term, definition })}
      style={{ gap: SPACING.sm }}
    >
      <AppText selectable>{attachUnits(definition)}</AppText>
    </GuideCard>
  );
}

import { type ReactElement, type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { SegmentedControl } from '@Components/Controls/SegmentedControl';
import { SearchField } from '@Components/Forms/SearchField';
import { ScreenFrame } from '@Components/Layout/Screen';
import { ScreenList } from '@Components/Layout/ScreenList';
import { GuideDisclaimer } from '@Components/Learning/GuideDisclaimer';
import { MAX_SEARCH_LENGTH } from '@Constants/limits';
import type { GlossaryEntry, GuideSection } from '@Types/guide';
import type { ScreenProps } from '@Types/navigation';
import { getGuideContent } from '@Utils/Learning/Guide/guideContent';
import { lookUpText, searchGuide } from '@Utils/Learning/Guide/guideSearch';

import { GlossaryCard } from './Components/GlossaryCard';
import { LookupSection } from './Components/LookupSection';
import { NoResults } from './Components/NoResults';
import { SectionRow } from './Components/SectionRow';
import { TopicGrid } from './Components/TopicGrid';

const VIEWS = ['topics', 'glossary'] as const;

export function Guide({ route }: ScreenProps<'Guide'>): ReactNode {
  const lookup = route.params?.lookup;
  const { t } = useTranslation('guide');
  const [content] = useState(getGuideContent);
  const [view, setView] = useState<(typeof VIEWS)[number]>('topics');
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());

  const results = useMemo(() => {
    const matches = query ? searchGuide(content, query) : lookup && lookUpText(content, lookup);
    return matches && [...matches.glossary, ...matches.sections];
  }, [content, query, lookup]);

  function renderEntry(entry: GlossaryEntry | GuideSection): ReactElement {
    if ('term' in entry) return <GlossaryCard entry={entry} />;
    return query ? <SectionRow section={entry} query={query} /> : <LookupSection section={entry} />;
  }

  return (
    <ScreenFrame title={t('title')}>
      <ScreenList<GlossaryEntry | GuideSection>
        data={results ?? (view === 'glossary' ? content.glossary : [])}
        keyExtractor={(item) => ('term' in item ? item.term : item.id)}
        getItemType={(item) => ('term' in item ? 'term' : 'section')}
        renderItem={({ item }) => renderEntry(item)}
        ListFooterComponent={results?.length === 0 ? null : <GuideDisclaimer />}
        ListHeaderComponent={
          <>
            <SearchField
              label={t('search')}
              placeholder={t('searchPlaceholder')}
              autoCapitalize="none"
              maxLength={MAX_SEARCH_LENGTH}
              value={searchText}
              onChangeText={setSearchText}
            />
            {!results && (
              <SegmentedControl
                label={t('viewLabel')}
                options={VIEWS}
                value={view}
                getOptionLabel={(option) => t(`views.${option}`)}
                onChange={setView}
              />
            )}
            {!results && view === 'topics' && <TopicGrid />}
            {results?.length === 0 && (
              <NoResults
                message={query ? t('noMatch', { query }) : t('noRelatedEntry')}
                text={query || (lookup?.text ?? '')}
              />
            )}
            {results && results.length > 0 && (
              <AppText aria-live="polite" variant="caption" color="textSecondary">
                {t(query ? 'resultCount' : 'relatedCount', { count: results.length })}
              </AppText>
            )}
          </>
        }
      />
    </ScreenFrame>
  );
}

import { Button, PagedList } from '@/components/ui';
import { useLikelyProfessor } from '@/hooks/search/useLikelyProfessor';
import { useBetterMatches, useSearch } from '@/hooks/search/useSearch';
import { useTranslation } from '@/hooks/useTranslation';
import { clearFilters } from '@/stores/explore';
import { AddEntry } from './AddEntry';
import { Filters } from './Filters';
import { ResultRow } from './ResultRow';
import { Section } from './Section';

/** One tab's matches. Better ones of another tab come first, so no query is a dead end. */
export function SearchResults({ search }) {
  const { t } = useTranslation();
  const { q, type, emirate, universityId } = search;
  const results = useSearch(search);
  const better = useBetterMatches(search);
  const hasOwn = results.data?.items.length > 0;
  const hasAny = hasOwn || better.length > 0;
  const matches = [...better, ...(results.data?.items ?? [])];
  useLikelyProfessor(matches.find((match) => match.type === 'professor')?.id);

  const widen = Boolean(emirate || universityId) && (
    <Button
      variant="plain"
      label={t('explore.searchEverywhere')}
      onPress={clearFilters}
    />
  );

  return (
    <PagedList
      query={results}
      keyboardDismissMode="on-drag"
      header={
        <>
          <Filters emirateOnly={type === 'university'} />
          {better.length > 0 && (
            <Section title={t('explore.bestMatches')}>
              {better.map((result) => (
                <ResultRow key={result.id} result={result} />
              ))}
            </Section>
          )}
          {better.length > 0 && hasOwn && (
            <Section title={t(`explore.tabs.${type}`)} />
          )}
        </>
      }
      renderItem={(result) => <ResultRow result={result} />}
      empty={
        hasAny
          ? undefined
          : {
              icon: 'search-off',
              title: t('explore.noMatch', { q }),
              message: t(`explore.noMatchHint.${type}`),
              children: (
                <>
                  <AddEntry type={type} typed={q} />
                  {widen}
                </>
              ),
            }
      }
      footer={hasAny && <AddEntry type={type} typed={q} asRow />}
    />
  );
}

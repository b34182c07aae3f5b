import { useEffect } from 'react';
import {
  IconButton,
  ScreenHeader,
  SearchBar,
  SectionTabs,
} from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
import { setSearchText, useExplore } from '@/stores/explore';
import { rememberSearch } from '@/stores/recentSearches';

const SETTLING_TIME = 500;

// A route's modules first run when it opens, which would else be during the tap on a result.
function preloadProfessorPage() {
  const timer = setTimeout(
    () => require('@/components/pages/ProfessorScreen'),
    SETTLING_TIME
  );
  return () => clearTimeout(timer);
}

/** One search field over the three top tabs. */
export function ExploreSections() {
  const { t } = useTranslation();
  useEffect(() => preloadProfessorPage(), []);

  return (
    <>
      <ScreenHeader
        title={t('tabs.explore')}
        actions={
          <>
            <IconButton
              icon="leaderboard"
              label={t('explore.rankings')}
              href="/rankings"
            />
            <IconButton
              icon="compare-arrows"
              label={t('explore.compare')}
              href="/compare"
            />
          </>
        }
      />
      <QueryField />
      <SectionTabs
        tabs={[
          { name: 'index', title: t('explore.tabs.professor') },
          { name: 'universities', title: t('explore.tabs.university') },
          { name: 'courses', title: t('explore.tabs.course') },
        ]}
      />
    </>
  );
}

// Apart from the navigator, which need not be drawn again for each keystroke.
function QueryField() {
  const { t } = useTranslation();
  const text = useExplore((explore) => explore.text);

  return (
    <SearchBar
      label={t('explore.search')}
      value={text}
      onChange={setSearchText}
      onSubmitEditing={() => rememberSearch({ text: text.trim() })}
    />
  );
}

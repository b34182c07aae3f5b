import { useTranslation } from 'react-i18next';
import {
  IconButton,
  ScreenHeader,
  SearchBar,
  SectionTabs,
} from '@/components/ui';
import { setSearchText, useExplore } from '@/stores/explore';
import { rememberSearch } from '@/stores/recentSearches';

/** One search field over the three top tabs. */
export function ExploreSections() {
  const { t } = useTranslation();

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

import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useDebounced } from '@/hooks/useDebounced';
import { useKeptInUrl } from '@/hooks/useKeptInUrl';
import { exploreFrom, useExplore } from '@/stores/explore';
import { BrowseCourses } from './BrowseCourses';
import { BrowseProfessors } from './BrowseProfessors';
import { BrowseUniversities } from './BrowseUniversities';
import { ChooseUniversity } from './ChooseUniversity';
import { SearchResults } from './SearchResults';

const TYPING_PAUSE = 100;
const BROWSERS = { professor: BrowseProfessors, course: BrowseCourses };

/** The matches of one `type`, or before any typing, what there is to browse. */
export function ExploreTab({ type }) {
  const q = useDebounced(
    useExplore(({ text }) => text.trim()),
    TYPING_PAUSE
  );
  const emirate = useExplore((explore) => explore.emirate);
  const universityId = useExplore((explore) => explore.universityId);
  const [openedWith] = useState(useLocalSearchParams());
  useEffect(() => exploreFrom(openedWith), [openedWith]);
  useKeptInUrl({ q, emirate, universityId });

  if (type === 'university') {
    return q ? (
      <SearchResults search={{ q, type, emirate }} />
    ) : (
      <BrowseUniversities emirate={emirate} />
    );
  }
  if (q) return <SearchResults search={{ q, type, emirate, universityId }} />;
  if (emirate && !universityId) return <ChooseUniversity emirate={emirate} />;
  const Browser = BROWSERS[type];
  return <Browser />;
}

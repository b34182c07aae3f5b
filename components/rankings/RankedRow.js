import { ProfessorRow } from '@/components/catalog/ProfessorRow';
import { UniversityRow } from '@/components/catalog/UniversityRow';
import { Rank } from '@/components/ratings/Rank';
import { ScoreChip } from '@/components/ui';

/** A university's `value` is its score on the criterion that it is ranked by. */
export function RankedRow({ type, entry, hideUniversity }) {
  const rank = <Rank rank={entry.rank} />;

  return type === 'university' ? (
    <UniversityRow
      university={entry}
      leading={rank}
      trailing={<ScoreChip value={entry.value ?? entry.overall} />}
    />
  ) : (
    <ProfessorRow
      professor={entry}
      hideUniversity={hideUniversity}
      leading={rank}
    />
  );
}

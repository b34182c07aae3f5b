import { SearchBar, Text } from '@/components/ui';
import { useAllUniversities } from '@/hooks/catalog/usePickerOptions';
import { useLocalName } from '@/hooks/useLocale';

/** A search field above a list, under the name of its university if it has one. */
export function ListSearch({ universityId, ...field }) {
  const localName = useLocalName();
  const university = useAllUniversities().data?.find(
    ({ id }) => id === universityId
  );

  return (
    <SearchBar {...field}>
      {university && (
        <Text variant="label" color="muted" numberOfLines={2}>
          {localName(university.name, university.nameAr)}
        </Text>
      )}
    </SearchBar>
  );
}

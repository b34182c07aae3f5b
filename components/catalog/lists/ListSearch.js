import { StyleSheet } from 'react-native';
import { Column, SearchField, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useAllUniversities } from '@/hooks/catalog/usePickerOptions';
import { useLocalName } from '@/hooks/useLocale';

/** A search field above a list, under the name of its university if it has one. */
export function ListSearch({ universityId, ...field }) {
  const localName = useLocalName();
  const university = useAllUniversities().data?.find(
    ({ id }) => id === universityId
  );

  return (
    <Column padded gap="sm" style={styles.block}>
      {university && (
        <Text variant="detail" color="muted" numberOfLines={2}>
          {localName(university.name, university.nameAr)}
        </Text>
      )}
      <SearchField {...field} />
    </Column>
  );
}

const styles = StyleSheet.create({ block: { paddingBottom: SPACE.sm } });

import { StyleSheet } from 'react-native';
import { UniversityPicker } from '@/components/catalog/UniversityPicker';
import { EmirateSelect } from '@/components/catalog/EmirateSelect';
import { ChipRow } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useTranslation } from '@/hooks/useTranslation';
import { setEmirate, setUniversity, useExplore } from '@/stores/explore';

export function Filters({ emirateOnly }) {
  const { t } = useTranslation();
  const emirate = useExplore((explore) => explore.emirate);
  const universityId = useExplore((explore) => explore.universityId);

  return (
    <ChipRow style={styles.row}>
      <EmirateSelect chip value={emirate} onChange={setEmirate} />
      {!emirateOnly && (
        <UniversityPicker
          chip
          clearLabel={t('pickers.allUniversities')}
          emirate={emirate}
          value={universityId}
          onChange={setUniversity}
        />
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ row: { marginTop: SPACE.sm } });

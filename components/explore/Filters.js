import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { UniversityPicker } from '@/components/catalog/UniversityPicker';
import { ChipRow, Select } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { EMIRATES } from '@/domain/emirates';
import { setEmirate, setUniversity, useExplore } from '@/stores/explore';

export function Filters({ emirateOnly }) {
  const { t } = useTranslation();
  const emirate = useExplore((explore) => explore.emirate);
  const universityId = useExplore((explore) => explore.universityId);

  return (
    <ChipRow style={styles.row}>
      <Select
        chip
        label={t('explore.emirate')}
        clearLabel={t('explore.allEmirates')}
        options={EMIRATES.map((value) => ({
          value,
          label: t(`emirates.${value}`),
        }))}
        value={emirate}
        onChange={setEmirate}
      />
      {!emirateOnly && (
        <UniversityPicker
          chip
          clearLabel={t('explore.allUniversities')}
          emirate={emirate}
          value={universityId}
          onChange={setUniversity}
        />
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ row: { marginTop: SPACE.sm } });

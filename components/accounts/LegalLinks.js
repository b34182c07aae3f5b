import { StyleSheet } from 'react-native';
import { Button, Row } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useTranslation } from '@/hooks/useTranslation';

export function LegalLinks({ pages }) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="none" style={styles.links}>
      {pages.map((page) => (
        <Button
          key={page}
          variant="plain"
          compact
          label={t(`legal.${page}.title`)}
          href={`/legal/${page}`}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ links: { marginHorizontal: -SPACE.md } });

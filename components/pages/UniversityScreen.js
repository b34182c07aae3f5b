import { useLocalSearchParams } from 'expo-router';
import { RatingSummary } from '@/components/ratings/RatingSummary';
import {
  Card,
  Column,
  Divider,
  Icon,
  ListRow,
  Row,
  Text,
} from '@/components/ui';
import { useFormat } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';
import { entryPath, withParams } from '@/lib/navigation/links';
import { EntryHeading } from './EntryHeading';
import { RatedPage } from './RatedPage';

export function UniversityScreen() {
  const { id } = useLocalSearchParams();
  return <RatedPage type="university" id={id} Overview={UniversityOverview} />;
}

function UniversityOverview({ page }) {
  const { t } = useTranslation();
  const path = entryPath('university', page.id);

  return (
    <Column padded gap="lg">
      <EntryHeading type="university" entry={page} />
      <RatingSummary type="university" rating={page} />
      <Card flush>
        <CatalogLink
          icon="menu-book"
          title={t('pages.courses')}
          total={page.courseCount}
          href={`${path}/courses`}
        />
        <Divider inset />
        <CatalogLink
          icon="group"
          title={t('pages.professors')}
          total={page.professorCount}
          href={`${path}/professors`}
        />
        <Divider inset />
        <ListRow
          icon="leaderboard"
          title={t('pages.bestProfessors')}
          href={withParams('/rankings', {
            type: 'professor',
            universityId: page.id,
          })}
        />
      </Card>
    </Column>
  );
}

function CatalogLink({ total, ...row }) {
  const format = useFormat();
  const trailing = (
    <Row gap="xs">
      <Text color="muted">{format.number(total)}</Text>
      <Icon name="chevron-right" size={20} color="muted" />
    </Row>
  );
  return <ListRow trailing={trailing} {...row} />;
}

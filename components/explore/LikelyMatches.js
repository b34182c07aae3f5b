import { ProfessorRow } from '@/components/catalog/ProfessorRow';
import { Card, Column, Notice } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';

export function LikelyMatches({ professors }) {
  const { t } = useTranslation();

  return (
    <Column aria-live="polite">
      <Notice
        tone="warning"
        title={t('addProfessor.matches')}
        message={t('addProfessor.matchesHint')}
      />
      <Card flush>
        {professors.map((professor) => (
          <ProfessorRow
            key={professor.id}
            professor={professor}
            hideUniversity
          />
        ))}
      </Card>
    </Column>
  );
}

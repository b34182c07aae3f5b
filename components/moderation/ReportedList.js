import { useState } from 'react';
import { Button, Footer, PagedList, Row, Text } from '@/components/ui';
import { MAX_RULED_AT_ONCE } from '@/domain/reviews';
import {
  useReportedReviews,
  useRuling,
} from '@/hooks/moderation/useModeration';
import { useTranslation } from '@/hooks/useTranslation';
import { ReportedCard } from './ReportedCard';
import { RulingButtons } from './RulingButtons';

export function ReportedList() {
  const { t } = useTranslation();
  const queue = useReportedReviews();
  const ruling = useRuling();
  const [chosenIds, setChosenIds] = useState([]);
  const cases = queue.data?.items ?? [];
  const chosen = cases.filter(({ id }) => chosenIds.includes(id));

  const choose = (id, isChosen) =>
    setChosenIds((ids) =>
      isChosen ? [...ids, id] : ids.filter((other) => other !== id)
    );
  const chooseAll = () =>
    setChosenIds(cases.slice(0, MAX_RULED_AT_ONCE).map(({ id }) => id));
  const clear = () => setChosenIds([]);
  const ruleOn = (ruled) => (decision) =>
    ruling.mutate({ decision, cases: ruled }, { onSuccess: clear });

  return (
    <>
      <PagedList
        cards
        query={queue}
        extraData={[chosenIds, ruling.isPending]}
        header={
          cases.length > 0 && (
            <Row between padded wrap>
              <Text variant="detail" color="muted">
                {t('moderation.waiting', { count: queue.data.total })}
              </Text>
              <Button
                compact
                variant="plain"
                label={t(
                  chosen.length > 0
                    ? 'moderation.selectNone'
                    : 'moderation.selectAll'
                )}
                onPress={chosen.length > 0 ? clear : chooseAll}
              />
            </Row>
          )
        }
        empty={{
          icon: 'check-circle',
          title: t('moderation.empty.title'),
          message: t('moderation.empty.message'),
          action: { label: t('moderation.empty.action'), href: '/admin/log' },
        }}
        renderItem={(reported) => (
          <ReportedCard
            reported={reported}
            isChosen={chosenIds.includes(reported.id)}
            onChoose={(isChosen) => choose(reported.id, isChosen)}
          >
            <RulingButtons
              disabled={ruling.isPending || chosen.length > 0}
              onRule={ruleOn([reported])}
            />
          </ReportedCard>
        )}
      />
      {chosen.length > 0 && (
        <Footer>
          <RulingButtons
            count={chosen.length}
            disabled={ruling.isPending}
            onRule={ruleOn(chosen)}
          />
        </Footer>
      )}
    </>
  );
}

import { StyleSheet } from 'react-native';
import {
  Avatar,
  Button,
  Card,
  Column,
  IconButton,
  ListRow,
  Notice,
  PagedList,
  Row,
  SectionTitle,
  Text,
} from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useMeta } from '@/hooks/accounts/useMeta';
import { useAllowance } from '@/hooks/assistant/useAllowance';
import { useDeleteThread, useThreads } from '@/hooks/assistant/useThreads';
import { useDetailLine } from '@/hooks/useDetailLine';
import { useFormat } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';
import { confirm } from '@/lib/feedback/confirm';
import { AllowanceText } from './AllowanceText';

export function HakeemScreen() {
  const { t } = useTranslation();
  const threads = useThreads();
  const allowance = useAllowance();
  const isSetUp = useMeta().assistant !== false;

  return (
    <PagedList
      query={threads}
      onRefresh={() => Promise.all([threads.refetch(), allowance.refetch()])}
      header={
        <Welcome
          isSetUp={isSetUp}
          hasThreads={threads.data?.items.length > 0}
        />
      }
      empty={
        isSetUp
          ? {
              icon: 'forum',
              title: t('hakeem.none.title'),
              message: t('hakeem.none.message'),
            }
          : undefined
      }
      renderItem={(thread) => <ThreadRow thread={thread} />}
    />
  );
}

function Welcome({ isSetUp, hasThreads }) {
  const { t } = useTranslation();

  return (
    <Column padded gap="md" style={styles.welcome}>
      {!isSetUp && <Notice tone="warning" message={t('hakeem.notSetUp')} />}
      <Card>
        <Row gap="md">
          <Avatar icon="auto-awesome" size={48} />
          <Column grow gap="none">
            <Text variant="heading">{t('hakeem.tagline')}</Text>
            {isSetUp && <AllowanceText />}
          </Column>
        </Row>
        {isSetUp && <Button label={t('hakeem.ask')} href="/threads/new" />}
        <Button
          variant={isSetUp ? 'tonal' : 'filled'}
          icon="event"
          label={t('plans.make')}
          href="/plans/new"
        />
        <Button
          compact
          variant="plain"
          label={t('plans.title')}
          href="/me/plans"
        />
      </Card>
      {hasThreads && <SectionTitle title={t('hakeem.threads')} />}
    </Column>
  );
}

function ThreadRow({ thread }) {
  const { t } = useTranslation();
  const detailLine = useDetailLine();
  const format = useFormat();
  const remove = useDeleteThread();
  const title = thread.title || t('hakeem.newThread');

  async function askToDelete() {
    const agreed = await confirm({
      title: t('hakeem.delete.title'),
      message: t('hakeem.delete.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed) remove.mutate(thread.id);
  }

  return (
    <ListRow
      href={`/threads/${thread.id}`}
      title={title}
      subtitle={detailLine(thread.courseCode, format.day(thread.updatedAt))}
      lines={1}
      actions={
        <IconButton
          icon="delete"
          color="muted"
          label={t('hakeem.delete.label', { title })}
          needsNetwork
          onPress={askToDelete}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ welcome: { paddingTop: SPACE.md } });

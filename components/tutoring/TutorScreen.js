import { useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';
import { PersonHeading } from '@/components/connections/profile/PersonHeading';
import { PersonMenu } from '@/components/connections/profile/PersonMenu';
import { ReviewList } from '@/components/reviews/ReviewList';
import {
  Badge,
  Button,
  Card,
  Column,
  ListRow,
  QueryState,
  Row,
  ScreenHeader,
  SectionTitle,
  Text,
  UserText,
} from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useMe } from '@/hooks/accounts/useMe';
import { useOpenConversation } from '@/hooks/messaging/useOpenConversation';
import { useTargetPage } from '@/hooks/reviews/useTargetPage';
import { useLessonFormat } from '@/hooks/tutoring/useLessonFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { titleOf } from '@/lib/catalog/names';
import { OpenSlots } from './OpenSlots';
import { TutorRating } from './TutorSummary';

function About({ tutor, isMe }) {
  const { t } = useTranslation();
  const lesson = useLessonFormat();
  const openChat = useOpenConversation();

  return (
    <Column padded gap="lg" style={styles.about}>
      <PersonHeading person={tutor}>
        <Badge tone="brand" icon="verified" label={t('tutoring.verified')} />
      </PersonHeading>
      <Card>
        <Row between wrap>
          <Text variant="title">{lesson.rate(tutor.hourlyRateAed)}</Text>
          <TutorRating tutor={tutor} />
        </Row>
        <UserText>{tutor.bio}</UserText>
        {!isMe && (
          <Button
            compact
            needsNetwork
            variant="tonal"
            icon="chat-bubble-outline"
            label={t('people.message.action')}
            loading={openChat.isPending}
            onPress={() => openChat.mutate(tutor.id)}
          />
        )}
      </Card>
      <OpenSlots slots={tutor.slots} disabled={isMe} />
      <SectionTitle title={t('tutoring.subjects')} />
      <Card flush>
        {tutor.subjects.map(({ id, code, title }) => (
          <ListRow
            key={id}
            title={code}
            subtitle={titleOf({ code, title })}
            href={`/courses/${id}`}
          />
        ))}
      </Card>
      <SectionTitle title={t('tutoring.reviews')} />
    </Column>
  );
}

export function TutorScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const page = useTargetPage('tutor', id);
  const isMe = useMe().id === id;

  return (
    <>
      <ScreenHeader
        title={t('tutoring.tutor')}
        actions={
          page.data && !page.error && !isMe && <PersonMenu person={page.data} />
        }
      />
      <QueryState query={page}>
        {(tutor) => (
          <ReviewList
            type="tutor"
            query={page}
            header={<About tutor={tutor} isMe={isMe} />}
            empty={{
              icon: 'star-border',
              title: t('tutoring.noReviews'),
              message: t('tutoring.noReviewsHint'),
            }}
          />
        )}
      </QueryState>
    </>
  );
}

const styles = StyleSheet.create({ about: { paddingTop: SPACE.md } });

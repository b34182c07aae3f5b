import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Card, Column, Notice, SectionTitle } from '@/components/ui';
import { toIso } from '@/domain/time';
import { useMe } from '@/hooks/accounts/useMe';
import { useMeta } from '@/hooks/accounts/useMeta';
import { useTranslation } from '@/hooks/useTranslation';
import { serverNow } from '@/lib/api/clock';
import { asOthersSee } from '@/lib/reviews/formValues';
import { ReviewBody } from '../ReviewBody';
import { ReviewByline } from '../ReviewByline';

export function ReviewPreview({ form, type, page, review, course }) {
  const { t } = useTranslation();
  const user = useMe();
  const [createdAt] = useState(() => review?.createdAt ?? toIso(serverNow()));
  const values = useWatch({ control: form.control });
  // A server that cannot send mail shows the mark on nobody's review.
  const isVerified =
    useMeta().mail &&
    user.verified &&
    user.universityId === (page.universityId ?? page.id);
  const preview = asOthersSee(type, values, {
    course,
    user,
    isVerified,
    createdAt,
  });

  return (
    <Column gap="md">
      <SectionTitle title={t('reviewForm.preview')} />
      <Card testID="review-preview">
        <ReviewByline review={preview} />
        <ReviewBody review={preview} />
      </Card>
      <Notice
        icon="gavel"
        message={t(`reviewForm.legal.${type}`)}
        action={{
          label: t('reviewForm.guidelines'),
          href: '/legal/guidelines',
        }}
      />
    </Column>
  );
}

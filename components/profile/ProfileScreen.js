import { SubscriptionSummary } from '@/components/billing/SubscriptionSummary';
import { SuggestedReviews } from '@/components/reviews/SuggestedReviews';
import {
  LeavingRows,
  NotificationSwitch,
} from '@/components/settings/AccountRows';
import {
  Card,
  IconButton,
  IconTile,
  Notice,
  ScreenHeader,
  ScrollScreen,
  TileGroup,
} from '@/components/ui';
import { useMe } from '@/hooks/accounts/useMe';
import { useWaitingRequests } from '@/hooks/accounts/useWaitingRequests';
import { useTranslation } from '@/hooks/useTranslation';
import { reloadAll } from '@/lib/query/client';
import { MyCourses } from './MyCourses';
import { ProfileSummary } from './ProfileSummary';

export function ProfileScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const waiting = useWaitingRequests();
  const tile = (name, icon, count) => (
    <IconTile
      icon={icon}
      count={count}
      label={t(`profile.tiles.${name}`)}
      href={`/me/${name}`}
    />
  );

  return (
    <ScrollScreen onRefresh={reloadAll}>
      <ScreenHeader
        title={t('tabs.profile')}
        actions={
          <IconButton icon="edit" label={t('profile.edit')} href="/me/edit" />
        }
      />
      <ProfileSummary />
      {me.suspended && (
        <Notice
          tone="danger"
          message={t('profile.suspended')}
          action={{ label: t('legal.contact.title'), href: '/legal/contact' }}
        />
      )}
      <SubscriptionSummary />
      <MyCourses />
      <TileGroup title={t('profile.groups.activity')}>
        {tile('reviews', 'rate-review')}
        {tile('saved', 'bookmark')}
        {tile('connections', 'group', waiting.connections)}
        {tile('bookings', 'event')}
        {tile('plans', 'checklist')}
        {tile('tutoring', 'school', waiting.lessons)}
      </TileGroup>
      <SuggestedReviews />
      <TileGroup title={t('profile.groups.account')}>
        {tile('settings', 'settings')}
        {tile('privacy', 'lock')}
        {tile('blocked', 'block')}
        {me.role === 'admin' && (
          <IconTile
            icon="admin-panel-settings"
            label={t('adminHub.title')}
            href="/admin"
          />
        )}
      </TileGroup>
      <Card flush>
        <NotificationSwitch />
        <LeavingRows />
      </Card>
    </ScrollScreen>
  );
}

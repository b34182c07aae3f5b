import {
  IconTile,
  ScreenHeader,
  ScrollScreen,
  TileGroup,
} from '@/components/ui';
import { useWaiting } from '@/hooks/moderation/useWaiting';
import { useTranslation } from '@/hooks/useTranslation';

export function AdminHubScreen() {
  const { t } = useTranslation();
  const waiting = useWaiting();
  const tile = (name, icon) => (
    <IconTile
      icon={icon}
      count={waiting[name]}
      label={t(`adminHub.tiles.${name}`)}
      href={`/admin/${name}`}
    />
  );

  return (
    <ScrollScreen>
      <ScreenHeader title={t('adminHub.title')} />
      <TileGroup title={t('adminHub.groups.reports')}>
        {tile('reviews', 'flag')}
        {tile('people', 'person')}
        {tile('answers', 'auto-awesome')}
      </TileGroup>
      <TileGroup title={t('adminHub.groups.catalog')}>
        {tile('catalog', 'fact-check')}
        {tile('import', 'upload-file')}
        {tile('coverage', 'insights')}
      </TileGroup>
      <TileGroup title={t('adminHub.groups.more')}>
        {tile('tutors', 'school')}
        {tile('recordings', 'video-library')}
        {tile('log', 'history')}
      </TileGroup>
    </ScrollScreen>
  );
}

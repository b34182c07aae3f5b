import { useState } from 'react';
import {
  ActionSheet,
  Avatar,
  Button,
  Column,
  Notice,
  Row,
} from '@/components/ui';
import { useMe } from '@/hooks/accounts/useMe';
import { useRemoveAvatar, useUploadAvatar } from '@/hooks/accounts/useProfile';
import { useTranslation } from '@/hooks/useTranslation';
import { canUseCamera } from '@/lib/accounts/canUseCamera';
import { shrinkPhoto } from '@/lib/accounts/shrinkPhoto';
import { openSettings } from '@/lib/device/openSettings';
import { pickFromLibrary } from '@/lib/device/photos';
import { useCamera } from './useCamera';

const CAMERA_PROBLEMS = { denied: 'cameraDenied', failed: 'cameraFailed' };
const LIBRARY_PROBLEMS = { denied: 'libraryDenied', failed: 'unreadable' };

/** The user's photo, which is saved as soon as it is taken or chosen. */
export function PhotoPicker() {
  const { t } = useTranslation();
  const me = useMe();
  const upload = useUploadAvatar();
  const remove = useRemoveAvatar();
  const { takePhoto, viewfinder } = useCamera();
  const [isChoosing, setChoosing] = useState(false);
  const [problem, setProblem] = useState(null);

  async function save(getPicture, problems) {
    const { uri, denied } = await getPicture();
    setProblem(denied ? problems.denied : null);
    if (uri) upload.mutate(await shrinkPhoto(uri));
  }

  const saveFrom = (getPicture, problems) => () =>
    save(getPicture, problems).catch(() => setProblem(problems.failed));

  return (
    <Column>
      <Row gap="lg">
        <Avatar name={me.displayName} url={me.avatarUrl} size={72} />
        <Button
          variant="tonal"
          compact
          icon="photo-camera"
          label={t(me.avatarUrl ? 'photo.change' : 'photo.add')}
          loading={upload.isPending || remove.isPending}
          needsNetwork
          onPress={() => setChoosing(true)}
        />
      </Row>
      {problem && (
        <Notice
          tone="warning"
          message={t(`photo.${problem}`)}
          action={
            problem.endsWith('Denied') && {
              label: t('ui.openSettings'),
              onPress: openSettings,
            }
          }
        />
      )}
      <ActionSheet
        open={isChoosing}
        onClose={() => setChoosing(false)}
        title={t('photo.title')}
        actions={[
          canUseCamera && {
            icon: 'photo-camera',
            label: t('photo.take'),
            onPress: saveFrom(takePhoto, CAMERA_PROBLEMS),
          },
          {
            icon: 'photo-library',
            label: t('photo.choose'),
            onPress: saveFrom(pickFromLibrary, LIBRARY_PROBLEMS),
          },
          me.avatarUrl && {
            icon: 'delete',
            label: t('photo.remove'),
            destructive: true,
            onPress: () => remove.mutate(),
          },
        ]}
      />
      {viewfinder}
    </Column>
  );
}

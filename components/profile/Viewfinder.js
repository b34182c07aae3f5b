import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { Button, IconButton, Row } from '@/components/ui';
import { Directed } from '@/components/ui/Directed';
import { RADIUS, SPACE } from '@/constants/layout';
import { createStyles } from '@/hooks/useTheme';

export function Viewfinder({ onDone, onError }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const camera = useRef(null);
  const [facing, setFacing] = useState('front');
  const [isReady, setReady] = useState(false);
  const cancel = () => onDone({});

  function shoot() {
    setReady(false);
    camera.current.takePictureAsync().then(onDone, onError);
  }

  return (
    <Modal animationType="slide" onRequestClose={cancel}>
      <Directed style={styles.screen}>
        <View style={styles.lens}>
          <CameraView
            ref={camera}
            facing={facing}
            mirror
            onCameraReady={() => setReady(true)}
            onMountError={onError}
            style={styles.picture}
          />
        </View>
        <Row between>
          <IconButton
            icon="close"
            label={t('common.cancel')}
            onPress={cancel}
          />
          <Button
            icon="photo-camera"
            label={t('photo.take')}
            disabled={!isReady}
            onPress={shoot}
          />
          <IconButton
            icon="cameraswitch"
            label={t('photo.flip')}
            onPress={() => setFacing(facing === 'front' ? 'back' : 'front')}
          />
        </Row>
      </Directed>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  screen: {
    justifyContent: 'center',
    gap: SPACE.xxl,
    padding: SPACE.xl,
    backgroundColor: colors.background,
  },
  lens: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
  },
  picture: { flex: 1 },
}));

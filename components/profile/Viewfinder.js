import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { Modal, View } from 'react-native';
import { Button, IconButton, Row } from '@/components/ui';
import { Directed } from '@/components/ui/Directed';
import { RADIUS, SPACE } from '@/constants/layout';
import { createStyles } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

const MAX_WIDTH = 420;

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
    <Modal
      aria-label={t('photo.take')}
      animationType="slide"
      onRequestClose={cancel}
    >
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
        <Row between style={styles.controls}>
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
            style={styles.shutter}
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
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xxl,
    padding: SPACE.xl,
    backgroundColor: colors.background,
  },
  lens: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_WIDTH,
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
  },
  shutter: { flexShrink: 1 },
  picture: { flex: 1 },
  controls: { width: '100%', maxWidth: MAX_WIDTH },
}));

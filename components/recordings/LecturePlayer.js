import { VideoView } from 'expo-video';
import { StyleSheet, View } from 'react-native';
import { Choice, Notice } from '@/components/ui';
import { RADIUS } from '@/constants/layout';
import { PLAYBACK_SPEEDS } from '@/domain/recordings';
import { useLecturePlayer } from '@/hooks/recordings/useLecturePlayer';
import { useTranslation } from '@/hooks/useTranslation';

const FULLSCREEN = { enable: true, orientation: 'landscape' };

export function LecturePlayer({ recording, playback }) {
  const { t } = useTranslation();
  const { player, speed, setSpeed, hasFailed, retry } = useLecturePlayer(
    recording,
    playback
  );

  return (
    <>
      <View style={styles.frame}>
        <VideoView
          player={player}
          nativeControls
          playsInline
          contentFit="contain"
          fullscreenOptions={FULLSCREEN}
          style={styles.video}
        />
      </View>
      {hasFailed && (
        <Notice
          tone="danger"
          message={t('recordings.failed')}
          action={{
            label: t('common.retry'),
            needsNetwork: true,
            onPress: retry,
          }}
        />
      )}
      <Choice
        label={t('recordings.speed')}
        options={PLAYBACK_SPEEDS.map((value) => ({
          value,
          label: `${value}×`,
        }))}
        value={speed}
        onChange={setSpeed}
      />
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 16 / 9,
    borderRadius: RADIUS.md,
    overflow: 'hidden',
    backgroundColor: 'black',
  },
  video: { width: '100%', height: '100%' },
});

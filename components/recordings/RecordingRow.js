import { StyleSheet } from 'react-native';
import { Avatar, Badge, ListRow, ProgressBar } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { isWatched, toClockTime } from '@/domain/recordings';
import { useDetailLine } from '@/hooks/useDetailLine';
import { useTranslation } from '@/hooks/useTranslation';

export function RecordingRow({ recording }) {
  const { t } = useTranslation();
  const detailLine = useDetailLine();
  const {
    id,
    title,
    locked,
    minTier,
    durationSec,
    positionSec,
    professorName,
  } = recording;
  const tier = t(`billing.tiers.${minTier}`);
  const isFinished = isWatched(recording);
  const playIcon = isFinished ? 'check' : 'play-arrow';

  return (
    <ListRow
      href={`/recordings/${id}`}
      leading={<Avatar icon={locked ? 'lock' : playIcon} size={40} square />}
      title={title}
      subtitle={detailLine(
        toClockTime(durationSec),
        isFinished && t('recordings.watched'),
        professorName
      )}
      trailing={
        locked && (
          <Badge label={tier} spoken={t('recordings.locked', { tier })} />
        )
      }
    >
      {positionSec > 0 && !isFinished && (
        <ProgressBar
          value={positionSec / durationSec}
          label={t('recordings.progress')}
          style={styles.progress}
        />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  progress: { height: 4, marginTop: SPACE.xs },
});

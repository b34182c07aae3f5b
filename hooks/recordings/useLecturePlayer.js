import { useIsFocused } from 'expo-router';
import { useVideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';
import { absoluteUrl } from '@/lib/api/urls';
import { invalidate } from '@/lib/query/client';
import { saveProgress } from '@/lib/recordings/service';
import { Viewing } from '@/lib/recordings/Viewing';
import { RECORDINGS_KEY } from './useRecordings';

// Android would else raise the voice with the speed.
function keepPitch(player) {
  player.preservesPitch = true;
}

/** A player for the `usePlayback` query that resumes, saves and renews by itself. */
export function useLecturePlayer({ id, durationSec }, playback) {
  const { url, expiresAt, positionSec } = playback.data;
  const player = useVideoPlayer(absoluteUrl(url), keepPitch);
  const isFocused = useIsFocused();
  const [speed, showSpeed] = useState(1);
  const [isBroken, setBroken] = useState(false);
  const [viewing] = useState(
    () =>
      new Viewing(
        { positionSec, durationSec },
        {
          // A lost save is made good by the next one.
          save: (position) => saveProgress(id, position).catch(() => {}),
          renew: () => playback.refetch(),
          fail: () => setBroken(true),
          speed: showSpeed,
        }
      )
  );

  useEffect(
    () => viewing.attach(player, expiresAt),
    [viewing, player, expiresAt]
  );
  useEffect(
    () => () => void viewing.save().then(() => invalidate(RECORDINGS_KEY)),
    [viewing]
  );
  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);

  return {
    player,
    speed,
    setSpeed: (value) => viewing.setSpeed(player, value),
    hasFailed: isBroken || playback.isError,
    retry() {
      setBroken(false);
      playback.refetch();
    },
  };
}

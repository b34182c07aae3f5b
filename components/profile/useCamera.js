import { useCameraPermissions } from 'expo-camera';
import { useState } from 'react';
import { Viewfinder } from './Viewfinder';

/** `takePhoto` resolves as `pickFromLibrary` does. The caller draws `viewfinder`. */
export function useCamera() {
  const [, requestPermission] = useCameraPermissions();
  const [shot, setShot] = useState(null);

  async function takePhoto() {
    const { granted } = await requestPermission();
    if (!granted) return { denied: true };
    return new Promise((resolve, reject) =>
      setShot({ resolve, reject })
    ).finally(() => setShot(null));
  }

  return {
    takePhoto,
    viewfinder: shot && (
      <Viewfinder onDone={shot.resolve} onError={shot.reject} />
    ),
  };
}

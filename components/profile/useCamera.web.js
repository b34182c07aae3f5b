import { launchCameraAsync } from 'expo-image-picker';

// A phone's browser opens the system's camera from a file input.
async function takePhoto() {
  const { assets } = await launchCameraAsync({
    mediaTypes: 'images',
    cameraType: 'front',
  });
  return { uri: assets?.[0].uri };
}

export const useCamera = () => ({ takePhoto, viewfinder: null });

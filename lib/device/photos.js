import * as ImagePicker from 'expo-image-picker';

/** Resolves to `{ uri }`, to `{ denied: true }`, or to `{}` if the user backs out. */
export async function pickFromLibrary() {
  const { granted } = await ImagePicker.requestMediaLibraryPermissionsAsync();
  if (!granted) return { denied: true };
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
  });
  return { uri: assets?.[0].uri };
}

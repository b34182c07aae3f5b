import Constants from 'expo-constants';

// In Expo Go the computer that serves the bundle also serves the API.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const port = process.env.EXPO_PUBLIC_API_PORT || 3000;

export const SERVER_ORIGIN = (
  process.env.EXPO_PUBLIC_API_URL || `http://${host}:${port}`
).replace(/(\/api)?\/?$/, '');

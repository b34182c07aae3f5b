import Constants from 'expo-constants';

// In development the computer that serves the bundle also serves the API.
const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0];

export const SERVER_ORIGIN = (
  process.env.EXPO_PUBLIC_API_URL ||
  `http://${developmentHost ?? 'localhost'}:3000`
).replace(/(\/api)?\/?$/, '');

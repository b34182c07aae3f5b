import * as Linking from 'expo-linking';

export const openSettings = () => Linking.openSettings();

import { router } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import { goBack } from '@/lib/navigation/goBack';
import { parentOf } from '@/lib/navigation/parentOf';
import { BackButton } from './BackButton';

/** The system draws no back button on a screen that a link opened first. */
export const backButtonOptions = (route, isFirst) =>
  isFirst ? { headerLeft: () => <FirstScreenBack route={route} /> } : {};

// Android's own back would leave the app from there.
function FirstScreenBack({ route }) {
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      if (router.canGoBack()) return false;
      goBack(parentOf(route));
      return true;
    });
    return () => listener.remove();
  }, [route]);

  return <BackButton route={route} />;
}

import { useLocalSearchParams } from 'expo-router';
import { goBack } from '@/lib/navigation/goBack';
import { Paywall } from './Paywall';

export function PaywallScreen() {
  const { reason } = useLocalSearchParams();
  return (
    <Paywall
      reason={reason === 'allowance' ? reason : undefined}
      onUnlocked={() => goBack('/profile')}
    />
  );
}

import { Stack } from 'expo-router';
import { usePageTitle } from '@/hooks/usePageTitle';
import { useTranslation } from '@/hooks/useTranslation';
import { StatusStrips } from './StatusStrips';
import { useHeaderOptions } from './useHeaderOptions';

const screenLayout = ({ children }) => (
  <>
    <StatusStrips />
    {children}
  </>
);

/** The stack inside the tab named `tab`. */
export function TabStack({ tab }) {
  const { t } = useTranslation();
  const title = t(`tabs.${tab}`);
  const header = useHeaderOptions();
  usePageTitle(title);

  return (
    <Stack screenLayout={screenLayout} screenOptions={{ ...header, title }} />
  );
}

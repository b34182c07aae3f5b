import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { usePageTitle } from '@/hooks/usePageTitle';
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

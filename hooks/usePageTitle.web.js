import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from './useTranslation';

export function usePageTitle(title) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    document.title = [title, t('app.name')].filter(Boolean).join(' · ');
  }, [isFocused, title, t]);
}

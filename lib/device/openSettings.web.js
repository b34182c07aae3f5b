import { showToast } from '@/lib/feedback/toast';
import { i18n } from '@/lib/i18n';

// A page cannot open the browser's settings, only say where they are.
export const openSettings = () =>
  showToast(i18n.t('ui.browserSettings'), { icon: 'info-outline' });

import { IconButton } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
import { absoluteUrl } from '@/lib/api/urls';
import { shareLink } from '@/lib/device/shareLink';
import { showToast } from '@/lib/feedback/toast';

/** The server also serves the web app, so `path` opens there for anyone. */
export function ShareButton({ title, path }) {
  const { t } = useTranslation();

  async function share() {
    const { copied } = await shareLink({ title, url: absoluteUrl(path) });
    if (copied) showToast(t('pages.linkCopied'), { icon: 'link' });
  }

  return <IconButton icon="share" label={t('pages.share')} onPress={share} />;
}

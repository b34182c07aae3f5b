import { router } from 'expo-router';
import { useState } from 'react';
import { ActionSheet, IconButton, ScreenHeader } from '@/components/ui';
import { useMe } from '@/hooks/accounts/useMe';
import { useSetSaved } from '@/hooks/reviews/useReviewWrites';
import { useLocalName } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';
import { editHref } from '@/lib/catalog/links';
import { showToast } from '@/lib/feedback/toast';
import { pageHref, withParams } from '@/lib/navigation/links';
import { ShareButton } from './ShareButton';

/** The header of an entry's page. The name moves into it once the page has scrolled. */
export function PageHeader({ type, entry, isScrolled }) {
  const { t } = useTranslation();
  const localName = useLocalName();
  const isAdmin = useMe().role === 'admin';
  const [isMenuOpen, setMenuOpen] = useState(false);
  const kind = t(`pages.types.${type}`);
  if (!entry) return <ScreenHeader title={kind} headerTitle={kind} />;

  // A header that is set again redraws the navigator, so it depends on no more than it shows.
  const { id, saved } = entry;
  const name = entry.code ?? localName(entry.name, entry.nameAr);
  const open = (href) => () => router.push(href);

  return (
    <>
      <ScreenHeader
        title={name}
        headerTitle={isScrolled ? name : kind}
        actions={
          <>
            {type !== 'university' && (
              <SaveButton type={type} id={id} saved={saved} />
            )}
            <ShareButton title={name} path={pageHref(type, id)} />
            <IconButton
              icon="more-vert"
              label={t('common.more')}
              onPress={() => setMenuOpen(true)}
            />
          </>
        }
      />
      <ActionSheet
        open={isMenuOpen}
        onClose={() => setMenuOpen(false)}
        title={name}
        actions={[
          {
            icon: 'edit-note',
            label: t('pages.suggestCorrection'),
            onPress: open(withParams('/suggest-correction', { type, id })),
          },
          isAdmin && {
            icon: 'admin-panel-settings',
            label: t('pages.editEntry'),
            onPress: open(editHref(type, id)),
          },
        ]}
      />
    </>
  );
}

function SaveButton({ type, id, saved }) {
  const { t } = useTranslation();
  const setSaved = useSetSaved();
  const announce = () =>
    showToast(t('saved.added'), {
      icon: 'bookmark',
      action: {
        label: t('saved.view'),
        onPress: () => router.push('/me/saved'),
      },
    });

  return (
    <IconButton
      icon={saved ? 'bookmark' : 'bookmark-border'}
      label={t(saved ? 'saved.remove' : 'common.save')}
      needsNetwork
      onPress={() =>
        setSaved.mutate(
          { type, id, saved: !saved },
          { onSuccess: saved ? undefined : announce }
        )
      }
    />
  );
}

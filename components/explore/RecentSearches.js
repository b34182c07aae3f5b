import { Chip, ChipRow } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
import { setSearchText } from '@/stores/explore';
import {
  clearRecentSearches,
  useRecentSearches,
} from '@/stores/recentSearches';
import { Section } from './Section';

export function RecentSearches() {
  const { t } = useTranslation();
  const searches = useRecentSearches((state) => state.searches);
  if (searches.length === 0) return null;

  return (
    <Section
      title={t('explore.recent')}
      action={{
        label: t('ui.clear'),
        'aria-label': t('explore.clearRecent'),
        onPress: clearRecentSearches,
      }}
    >
      <ChipRow>
        {searches.map(({ text, href }) => (
          <Chip
            key={text}
            label={text}
            icon={href ? 'history' : 'search'}
            href={href}
            onPress={href ? undefined : () => setSearchText(text)}
          />
        ))}
      </ChipRow>
    </Section>
  );
}

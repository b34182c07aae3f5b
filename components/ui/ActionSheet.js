import { useOnline } from '@/hooks/useOnline';
import { useTranslation } from '@/hooks/useTranslation';
import { afterSheetCloses } from '@/lib/device/afterSheetCloses';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** `actions` are `{ label, icon, onPress, destructive?, needsNetwork? }`; falsy ones are skipped. */
export function ActionSheet({ title, actions, ...sheet }) {
  const { t } = useTranslation();
  const isOnline = useOnline();

  function run(action) {
    sheet.onClose();
    afterSheetCloses(action.onPress);
  }

  return (
    <Sheet flush title={title || t('common.more')} {...sheet}>
      {actions.filter(Boolean).map((action) => (
        <ListRow
          key={action.label}
          title={action.label}
          subtitle={action.hint}
          icon={action.icon}
          destructive={action.destructive}
          disabled={Boolean(action.needsNetwork && !isOnline)}
          onPress={() => run(action)}
        />
      ))}
    </Sheet>
  );
}

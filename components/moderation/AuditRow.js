import { Avatar, IconButton, ListRow, Text, UserText } from '@/components/ui';
import { useUndoRuling } from '@/hooks/moderation/useModeration';
import { useFormat } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';
import { factsOfEntry, hrefOfEntry } from '@/lib/moderation/auditEntries';

const ICONS = {
  review: 'rate-review',
  professor: 'person',
  course: 'menu-book',
  university: 'account-balance',
  user: 'people',
  import: 'upload-file',
  recording: 'videocam',
  answer: 'auto-awesome',
};

export function AuditRow({ entry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const undo = useUndoRuling();
  const { action, targetType, targetName, moderatorName, createdAt } = entry;
  // A name without a translation is still better than nothing.
  const labelOf = (group, name) =>
    t(`moderation.log.${group}.${name}`, { defaultValue: name });

  return (
    <ListRow
      leading={<Avatar icon={ICONS[targetType] ?? 'history'} size={40} />}
      title={labelOf('actions', action)}
      subtitle={targetName}
      href={hrefOfEntry(entry)}
      actions={
        entry.undoable && (
          <IconButton
            needsNetwork
            icon="undo"
            label={t('moderation.log.undo')}
            disabled={undo.isPending}
            onPress={() => undo.mutate(entry.details.rulingId)}
          />
        )
      }
    >
      {entry.excerpt ? (
        <UserText variant="detail" numberOfLines={2}>
          {entry.excerpt}
        </UserText>
      ) : null}
      {factsOfEntry(entry).map(([name, value]) => (
        <Text key={name} variant="detail" color="muted">
          {t('moderation.log.fact', { label: labelOf('facts', name), value })}
        </Text>
      ))}
      <Text variant="caption" color="muted">
        {t('moderation.log.by', {
          name: moderatorName ?? t('moderation.log.formerModerator'),
          time: format.dayTime(createdAt),
        })}
      </Text>
    </ListRow>
  );
}

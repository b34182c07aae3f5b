import { useState } from 'react';
import { ActionSheet, IconButton } from '@/components/ui';
import { useBlock } from '@/hooks/connections/useBlock';
import { useTranslation } from '@/hooks/useTranslation';
import { ReportSheet } from '../ReportSheet';

export function PersonMenu({ person }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState(null);
  const { block, unblock } = useBlock();
  const close = () => setSheet(null);

  const actions = [
    {
      label: t('people.report.action'),
      icon: 'flag',
      needsNetwork: true,
      onPress: () => setSheet('report'),
    },
    {
      label: t(person.blocked ? 'people.block.undo' : 'people.block.action'),
      icon: 'block',
      destructive: !person.blocked,
      needsNetwork: true,
      onPress: () => (person.blocked ? unblock : block)(person),
    },
  ];

  return (
    <>
      <IconButton
        icon="more-vert"
        label={t('common.more')}
        onPress={() => setSheet('menu')}
      />
      <ActionSheet
        open={sheet === 'menu'}
        onClose={close}
        title={person.displayName}
        actions={actions}
      />
      <ReportSheet
        open={sheet === 'report'}
        onClose={close}
        userId={person.id}
      />
    </>
  );
}

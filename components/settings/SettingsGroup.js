import { Card, Column, SectionTitle } from '@/components/ui';

/** With a `role`, the title also names the group for a screen reader. */
export function SettingsGroup({ title, role, flush = true, children }) {
  return (
    <Column gap="md">
      <SectionTitle title={title} />
      <Card flush={flush} role={role} aria-label={role && title}>
        {children}
      </Card>
    </Column>
  );
}

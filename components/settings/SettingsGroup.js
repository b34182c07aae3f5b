import { Card, Column, SectionTitle } from '@/components/ui';

export function SettingsGroup({ title, flush = true, children }) {
  return (
    <Column gap="md">
      <SectionTitle title={title} />
      <Card flush={flush}>{children}</Card>
    </Column>
  );
}

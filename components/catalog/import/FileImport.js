import {
  Button,
  Card,
  Footer,
  ListRow,
  Notice,
  QueryState,
  ScrollScreen,
} from '@/components/ui';
import { useImport, useImportPreview } from '@/hooks/catalog/useCatalogAdmin';
import { useTranslation } from '@/hooks/useTranslation';
import { errorMessage } from '@/lib/i18n/errors';
import { ENTRY_KINDS, ImportReport } from './ImportReport';

const hasNews = (report) =>
  report.filledIn > 0 || ENTRY_KINDS.some((kind) => report[kind].added > 0);

/** The preview of one file, and then its import. `children` are its settings. */
export function FileImport({ file, university, onPickAnother, children }) {
  const { t } = useTranslation();
  const preview = useImportPreview(file, university);
  const run = useImport();
  const report = run.data ?? preview.data;
  const refusal = preview.error?.isTemporary ? null : preview.error;
  const canImport = !run.data && !refusal && (!report || hasNews(report));
  const another = {
    label: t('catalog.import.another'),
    needsNetwork: true,
    disabled: run.isPending,
    onPress: onPickAnother,
  };

  return (
    <>
      <ScrollScreen>
        <Card flush>
          <ListRow
            icon="description"
            title={file.name}
            subtitle={
              report &&
              t('catalog.import.rows', {
                count: report.rows,
                format: t(`catalog.import.formats.${report.format}`),
              })
            }
          />
        </Card>
        {!run.data && !run.isPending && children}
        {run.data && (
          <Notice
            tone="brand"
            icon="check-circle"
            message={t('catalog.import.done')}
            action={{
              label: t('catalog.coverage.see'),
              href: '/admin/coverage',
            }}
          />
        )}
        {report && !run.data && !canImport && (
          <Notice message={t('catalog.import.nothingNew')} />
        )}
        {refusal ? (
          <Notice
            tone="danger"
            title={t('catalog.import.refused')}
            message={t(`errors.${refusal.code}`, {
              ...refusal.body,
              defaultValue: errorMessage(refusal),
            })}
          />
        ) : (
          <QueryState query={preview}>
            {() => <ImportReport report={report} />}
          </QueryState>
        )}
      </ScrollScreen>
      <Footer>
        {canImport && (
          <Button
            label={t(
              run.isPending
                ? 'catalog.import.running'
                : 'catalog.import.confirm'
            )}
            needsNetwork
            disabled={!report}
            loading={run.isPending}
            onPress={() => run.mutate({ file, university })}
          />
        )}
        <Button variant={canImport ? 'plain' : 'filled'} {...another} />
      </Footer>
    </>
  );
}

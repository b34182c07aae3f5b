import { useState } from 'react';
import {
  Button,
  Card,
  Footer,
  ListRow,
  ScreenHeader,
  ScrollScreen,
  Text,
} from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
import { useUrlParam } from '@/hooks/useUrlParam';
import { pickFile } from '@/lib/device/pickFile';
import { UniversityPicker } from '../UniversityPicker';
import { FileImport } from './FileImport';

const SOURCES = {
  table: 'table-chart',
  banner: 'event-note',
  openalex: 'science',
};

export function ImportScreen() {
  const { t } = useTranslation();
  const [university, setUniversity] = useUrlParam('university');
  const [file, setFile] = useState(null);
  // Any type will do: the server goes by content.
  const pick = async () => setFile((await pickFile()) ?? file);

  const universityPicker = (
    <UniversityPicker
      value={university}
      onChange={setUniversity}
      placeholder={t('catalog.import.fromFile')}
      clearLabel={t('catalog.import.fromFile')}
      hint={t('catalog.import.universityHint')}
    />
  );

  return (
    <>
      <ScreenHeader title={t('catalog.import.title')} />
      {file ? (
        <FileImport
          key={file.uri}
          file={file}
          university={university}
          onPickAnother={pick}
        >
          {universityPicker}
        </FileImport>
      ) : (
        <>
          <ScrollScreen>
            <Text>{t('catalog.import.intro')}</Text>
            <Card flush>
              {Object.entries(SOURCES).map(([source, icon]) => (
                <ListRow
                  key={source}
                  icon={icon}
                  title={t(`catalog.import.sources.${source}.name`)}
                  subtitle={t(`catalog.import.sources.${source}.about`)}
                  lines={5}
                />
              ))}
            </Card>
            {universityPicker}
          </ScrollScreen>
          <Footer>
            <Button
              icon="upload-file"
              label={t('catalog.import.choose')}
              needsNetwork
              onPress={pick}
            />
          </Footer>
        </>
      )}
    </>
  );
}

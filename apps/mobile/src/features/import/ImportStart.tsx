import { IMPORT_SOURCES } from '@rung/domain';
import { Banner, Button, Intro, List, Row, Screen, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { Header } from '@/components/Header';
import { t } from '@/i18n';
import { PastImports } from './PastImports';

type ImportStartProps = {
  /** What was wrong with the last file. */
  error?: string;
  onChooseFile: () => void;
  onUndo: (importId: string) => void;
};

export function ImportStart({ error, onChooseFile, onUndo }: ImportStartProps): ReactNode {
  return (
    <Screen
      header={<Header />}
      footer={<Button label={t('importing.choose')} onPress={onChooseFile} />}
    >
      {error !== undefined && <Banner message={error} />}
      <Intro title={t('importing.title')} text={t('importing.text')} />
      <List>
        {IMPORT_SOURCES.map(source => (
          <Row
            key={source}
            title={t(`importing.sources.${source}`)}
            detail={t(`importing.howTo.${source}`)}
          />
        ))}
      </List>
      <Text variant="small" tone="quiet">
        {t('importing.nothingStoredYet')}
      </Text>
      <PastImports onUndo={onUndo} />
    </Screen>
  );
}

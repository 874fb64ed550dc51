import { Button, List, Row, Screen, Section } from '@rung/ui';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { isEmptyPlan } from '@/application/import/plan';
import { Header } from '@/components/Header';
import { LeaveGuard } from '@/components/LeaveGuard';
import { ListItem } from '@/components/ListItem';
import { t } from '@/i18n';
import type { ImportAnswers, ImportFile, ImportPlan, NameMapping } from '@/types/import';
import { counted } from './counted';
import { LeftOutRows } from './LeftOutRows';
import { NamePicker } from './NamePicker';
import { NameRow } from './NameRow';
import { AnswerSegments, BellOffer } from './PlanOptions';
import { PlanSummary } from './PlanSummary';

type ImportPreviewProps = {
  file: ImportFile;
  answers: ImportAnswers;
  plan: ImportPlan;
  /** The plan is still that of the answers before. */
  isUpdating: boolean;
  onAnswer: (changes: Partial<ImportAnswers>) => void;
  onChooseFile: () => void;
  onImport: (plan: ImportPlan) => void;
};

export function ImportPreview({
  file,
  answers,
  plan,
  isUpdating,
  onAnswer,
  onChooseFile,
  onImport,
}: ImportPreviewProps): ReactNode {
  const [takesBells, setTakesBells] = useState(false);
  const [detail, setDetail] = useState<NameMapping | 'left_out' | null>(null);
  const { sessions, names, leftOut, bells } = plan;
  const closeDetail = (): void => setDetail(null);

  const header = (
    <View className="gap-3 px-gutter pt-3 pb-2">
      <PlanSummary plan={plan} />
      <AnswerSegments file={file} answers={answers} onAnswer={onAnswer} />
      {leftOut.length > 0 && (
        <List>
          <Row
            icon="circle-exclamation-point"
            iconTone="caution"
            title={t('importing.leftOut.title', counted(leftOut.length))}
            detail={t('importing.leftOut.detail')}
            onPress={() => setDetail('left_out')}
          />
        </List>
      )}
      {bells.length > 0 && (
        <BellOffer bells={bells} isTaken={takesBells} onChange={setTakesBells} />
      )}
      {names.length > 0 && (
        <Section title={t('importing.preview.names')} aside={t('importing.preview.namesAside')} />
      )}
    </View>
  );

  const footer = isEmptyPlan(plan) ? (
    <Button label={t('importing.chooseAnother')} onPress={onChooseFile} />
  ) : (
    <Button
      label={t('importing.preview.confirm', counted(sessions.length))}
      isBusy={isUpdating}
      onPress={() => onImport({ ...plan, bells: takesBells ? bells : [] })}
    />
  );

  return (
    <>
      {/* It stays under a detail, so that a long list of names keeps its place. */}
      <View aria-hidden={detail !== null} className="flex-1">
        <Screen hasOwnScroll header={<Header />} footer={footer}>
          <FlashList
            data={names}
            keyExtractor={({ key }) => key}
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={header}
            ListFooterComponent={<View className="h-3" />}
            renderItem={({ item, index }) => (
              <ListItem index={index} count={names.length}>
                <NameRow mapping={item} onPress={() => setDetail(item)} />
              </ListItem>
            )}
          />
        </Screen>
      </View>
      {detail === null ? (
        <LeaveGuard hasChanges={Object.keys(answers.picks).length > 0} />
      ) : (
        <View className="absolute inset-0">
          {detail === 'left_out' ? (
            <LeftOutRows rows={leftOut} onBack={closeDetail} />
          ) : (
            <NamePicker
              mapping={detail}
              onBack={closeDetail}
              onPick={pick => {
                closeDetail();
                onAnswer({ picks: { ...answers.picks, [detail.key]: pick } });
              }}
            />
          )}
        </View>
      )}
    </>
  );
}

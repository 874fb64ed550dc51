import { FORMAT_KINDS, type FormatKind } from '@rung/domain';
import { List, Row, type IconName } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { Sheet } from '@/components/Sheet';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';

const FORMAT_ICONS: Record<FormatKind, IconName> = {
  on_the_minute: 'timer',
  rep_ladder: 'chart-no-axes-column',
  intervals: 'activity',
  max_reps: 'zap',
  complex: 'layers',
};

/** The way from Home to every format, off the plan. */
export function FormatsRow(): ReactNode {
  const navigation = useStackNavigation();
  const isRecording = useTraining(({ liveCardio }) => liveCardio !== null);
  const [isOpen, setIsOpen] = useState(false);

  function setUp(kind: FormatKind): void {
    setIsOpen(false);
    navigation.navigate('FormatSetup', { kind });
  }

  function setUpCardio(): void {
    setIsOpen(false);
    if (isRecording) navigation.navigate('LiveCardio');
    else navigation.navigate('CardioIntervals', { place: { kind: 'alone' } });
  }

  return (
    <>
      <Row
        icon="timer"
        iconTone="accent"
        title={t('formats.title')}
        detail={t('formats.detail')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('formats.title')} onClose={() => setIsOpen(false)}>
          <List>
            {FORMAT_KINDS.map(kind => (
              <Row
                key={kind}
                icon={FORMAT_ICONS[kind]}
                iconTone="accent"
                title={t(`formats.kinds.${kind}.name`)}
                detail={t(`formats.kinds.${kind}.detail`)}
                onPress={() => setUp(kind)}
              />
            ))}
            <Row
              icon="heart-pulse"
              iconTone="accent"
              title={t('cardio.intervals.title')}
              detail={isRecording ? t('cardio.backTo') : t('cardio.intervals.detail')}
              onPress={setUpCardio}
            />
          </List>
        </Sheet>
      )}
    </>
  );
}

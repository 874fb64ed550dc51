import { formatLoad, type LiftId } from '@rung/domain';
import { Button } from '@rung/ui';
import type { ReactNode } from 'react';
import { changeProfile } from '@/application/choices';
import { bellsWith } from '@/application/session/bells';
import { Sheet } from '@/components/Sheet';
import { useRunAction } from '@/hooks/useRunAction';
import { useProfile } from '@/hooks/useUserContext';
import { t } from '@/i18n';

type UnknownBellSheetProps = {
  liftId: LiftId;
  loadKg: number;
  onAccept: () => void;
  onClose: () => void;
};

export function UnknownBellSheet({
  liftId,
  loadKg,
  onAccept,
  onClose,
}: UnknownBellSheetProps): ReactNode {
  const run = useRunAction();
  const profile = useProfile();
  const bellsKg = bellsWith(profile, liftId, loadKg);
  const title =
    loadKg === 0
      ? t('sets.unknownBell.none')
      : t('sets.unknownBell.title', { load: formatLoad(liftId, loadKg, profile.unit) });

  const add = (bells: number[]): void =>
    run(context => {
      // The set goes first, since a new bell changes every lift that has not been begun.
      onAccept();
      changeProfile(context, { bellsKg: bells });
    });

  return (
    <Sheet title={title} text={t('sets.unknownBell.text')} onClose={onClose}>
      {bellsKg && (
        <Button
          label={t('sets.unknownBell.add')}
          variant="secondary"
          icon="plus"
          onPress={() => add(bellsKg)}
        />
      )}
      <Button
        label={t('sets.unknownBell.once')}
        variant="secondary"
        icon="check"
        onPress={onAccept}
      />
      <Button
        label={t('sets.unknownBell.correct')}
        variant="secondary"
        icon="pencil"
        onPress={onClose}
      />
    </Sheet>
  );
}

import { Row, Toggle } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { changePreferences } from '@/application/preferences';
import { connectHealth } from '@/application/readiness';
import { useRunAction } from '@/hooks/useRunAction';
import { useTraining, useUserContext } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import type { HealthAccess } from '@/ports/health';

export function HealthRow(): ReactNode {
  const { name } = useUserContext().services.health;
  const run = useRunAction();
  const readsHealth = useTraining(({ preferences }) => preferences.readsHealth);
  const [access, setAccess] = useState<HealthAccess>('asked');

  function turn(isOn: boolean): void {
    if (isOn) run(async context => setAccess(await connectHealth(context)));
    else run(context => changePreferences(context, { readsHealth: false }));
  }

  return (
    <Row
      icon="heart-pulse"
      title={name}
      detail={t(`readiness.access.${access}`, { name })}
      trailing={<Toggle label={name} isOn={readsHealth} onChange={turn} />}
    />
  );
}

import { Row, Toggle } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { changePreferences } from '@/application/preferences';
import { connectHealth } from '@/application/readiness';
import { useAttempt } from '@/hooks/useAttempt';
import { useTraining, useUser } from '@/hooks/useUser';
import { t } from '@/i18n';
import type { HealthAccess } from '@/ports/health';

export function HealthRow(): ReactNode {
  const { name } = useUser().services.health;
  const attempt = useAttempt();
  const readsHealth = useTraining(({ preferences }) => preferences.readsHealth);
  const [access, setAccess] = useState<HealthAccess>('asked');

  function turn(isOn: boolean): void {
    if (isOn) attempt(async user => setAccess(await connectHealth(user)));
    else attempt(user => changePreferences(user, { readsHealth: false }));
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

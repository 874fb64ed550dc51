import { UNITS } from '@rung/domain';
import { Intro, List, Row, Screen, Section, Segments, Toggle } from '@rung/ui';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { changeProfile } from '@/application/choices';
import { changePreferences } from '@/application/preferences';
import { PageLinks } from '@/components/PageLinks';
import { MonitorRow } from '@/features/cardio/MonitorRow';
import { HealthRow } from '@/features/readiness/HealthRow';
import { useAppState } from '@/hooks/useAppContext';
import { useRunAction } from '@/hooks/useRunAction';
import { useProfile, useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { AccountSection } from './AccountSection';
import { DataSection } from './DataSection';
import { PlanSection } from './PlanSection';
import { SubscriptionList } from './SubscriptionList';
import { ZonesRow } from './ZonesRow';

export function ProfileScreen(): ReactNode {
  const run = useRunAction();
  const account = useAppState(({ auth }) => (auth.status === 'signed_in' ? auth.account : null));
  const { unit } = useProfile();
  const hasSounds = useTraining(({ preferences }) => preferences.hasSounds);
  const sounds = t('profile.sounds');

  return (
    <Screen isTab>
      <Intro title={t('app.tabs.Profile')} text={account?.email} />
      <SubscriptionList />
      <PlanSection />
      <Section title={t('profile.recovery')}>
        <List>
          <HealthRow />
          <MonitorRow />
          <ZonesRow />
        </List>
      </Section>
      <Section title={t('profile.preferences')}>
        <List>
          <Row
            icon="weight"
            title={t('profile.unit')}
            trailing={
              <Segments
                label={t('profile.unit')}
                values={UNITS}
                selected={unit}
                labelOf={String}
                onSelect={chosen => run(context => changeProfile(context, { unit: chosen }))}
              />
            }
          />
          <Row
            icon="volume-2"
            title={sounds}
            detail={t('profile.soundsDetail')}
            trailing={
              <Toggle
                label={sounds}
                isOn={hasSounds}
                onChange={isOn => run(context => changePreferences(context, { hasSounds: isOn }))}
              />
            }
          />
          <Row
            icon="bell"
            title={t('profile.permissions')}
            detail={Platform.OS === 'android' ? t('profile.androidAlerts') : t('profile.alerts')}
            onPress={() => run(() => Linking.openSettings())}
          />
        </List>
      </Section>
      <DataSection />
      {account && <AccountSection account={account} />}
      <PageLinks />
    </Screen>
  );
}

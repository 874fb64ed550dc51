import { ROAD_UNITS, roadUnitOf, UNITS } from '@rung/domain';
import { Intro, List, Row, Screen, Section, Toggle } from '@rung/ui';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { changePreferences } from '@/application/preferences';
import { PageLinks } from '@/components/PageLinks';
import { useAccount } from '@/features/account/useAccount';
import { MonitorRow } from '@/features/cardio/MonitorRow';
import { HealthRow } from '@/features/readiness/HealthRow';
import { ReminderList } from '@/features/reminders/ReminderList';
import { useRunAction } from '@/hooks/useRunAction';
import { useProfile, useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { AccountSection } from './AccountSection';
import { DataSection } from './DataSection';
import { PlanSection } from './PlanSection';
import { SubscriptionList } from './SubscriptionList';
import { UnitRow } from './UnitRow';
import { ZonesRow } from './ZonesRow';

export function ProfileScreen(): ReactNode {
  const run = useRunAction();
  const account = useAccount();
  const profile = useProfile();
  const hasSounds = useTraining(({ preferences }) => preferences.hasSounds);
  const sounds = t('profile.sounds');

  return (
    <Screen isTab>
      <Intro title={t('app.tabs.Profile')} text={account?.email} />
      <SubscriptionList />
      <PlanSection />
      <ReminderList />
      <Section title={t('profile.recovery')}>
        <List>
          <HealthRow />
          <MonitorRow />
          <ZonesRow />
        </List>
      </Section>
      <Section title={t('profile.preferences')}>
        <List>
          <UnitRow
            icon="weight"
            title={t('profile.unit')}
            units={UNITS}
            selected={profile.unit}
            changeFor={unit => ({ unit })}
          />
          <UnitRow
            icon="footprints"
            title={t('profile.distanceUnit')}
            units={ROAD_UNITS}
            selected={roadUnitOf(profile)}
            changeFor={distanceUnit => ({ distanceUnit })}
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

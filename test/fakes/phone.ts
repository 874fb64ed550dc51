import { v4 as uuid } from 'uuid';
import { createErrorLog } from '@/data/local/errorLog';
import { systemClock } from '@/device/clock';
import { NetworkError, type Api } from '@/ports/api';
import type { Billing } from '@/ports/billing';
import type { Alert } from '@/ports/cues';
import type { TextFile, Watch } from '@/ports/phone';
import type { Services } from '@/ports/services';
import type { KeyValueStore } from '@/ports/storage';
import { createFakeCamera, createFakeClips, type FakeCamera, type FakeClips } from './camera';
import { createFakeFilePicker, type FakeFilePicker } from './files';
import { createFakeHealth, type FakeHealth } from './health';
import { createFakeReminders, type FakeReminders } from './reminders';
import { createFakeTokenStore, createMemoryStorage } from './storage';
import { createFakeStrap, type FakeStrap } from './strap';

type Switch = { isOn: () => boolean; turn: (isOn: boolean) => void; watch: Watch<boolean> };

function createSwitch(initially: boolean): Switch {
  let current = initially;
  const listeners = new Set<(isOn: boolean) => void>();
  return {
    isOn: () => current,
    turn(isOn) {
      current = isOn;
      listeners.forEach(listener => listener(isOn));
    },
    watch(listener) {
      listeners.add(listener);
      listener(current);
      return () => void listeners.delete(listener);
    },
  };
}

/** The services of a phone, with the means to drive them and to see what they were asked to do. */
export type FakePhone = {
  services: Services;
  network: Switch;
  lowPower: Switch;
  exactAlarms: Switch;
  health: FakeHealth;
  strap: FakeStrap;
  camera: FakeCamera;
  clips: FakeClips;
  reminders: FakeReminders;
  filePicker: FakeFilePicker;
  output: { cues: string[]; alerts: Alert[]; sharedFiles: TextFile[] };
};

type PhoneSetup = { api: Api; billing: Billing; storage?: KeyValueStore };

export function createFakePhone({
  api,
  billing,
  storage = createMemoryStorage(),
}: PhoneSetup): FakePhone {
  const network = createSwitch(true);
  const lowPower = createSwitch(false);
  const exactAlarms = createSwitch(true);
  const health = createFakeHealth();
  const strap = createFakeStrap();
  const camera = createFakeCamera();
  const clips = createFakeClips(api);
  const filePicker = createFakeFilePicker();
  const reminders = createFakeReminders();
  const output: FakePhone['output'] = { cues: [], alerts: [], sharedFiles: [] };

  const cue = (name: string): Promise<void> => Promise.resolve(void output.cues.push(name));
  function setAlerts(alerts: Alert[]): Promise<void> {
    output.alerts = alerts;
    return Promise.resolve();
  }

  const services: Services = {
    ...createErrorLog(storage, systemClock),
    api: (...request) =>
      network.isOn() ? api(...request) : Promise.reject(new NetworkError('The phone is offline.')),
    siteUrl: 'https://rung.test',
    billing,
    storage,
    tokenStore: createFakeTokenStore(storage),
    clock: systemClock,
    newId: () => uuid(),
    watchOnline: network.watch,
    watchLowPower: lowPower.watch,
    cues: {
      confirm: () => cue('confirm'),
      buzz: () => cue('buzz'),
      chime: () => cue('chime'),
      say: cue,
    },
    alerts: {
      schedule: setAlerts,
      cancel: () => setAlerts([]),
      mayBeLate: () => Promise.resolve(!exactAlarms.isOn()),
      requestExactTiming: () => Promise.resolve(exactAlarms.turn(true)),
    },
    reminders,
    health,
    monitors: strap,
    pose: camera,
    clips,
    pickFile: filePicker.pick,
    shareFile: file => Promise.resolve(void output.sharedFiles.push(file)),
    removeSharedFiles: () => void output.sharedFiles.splice(0),
  };
  return {
    services,
    network,
    lowPower,
    exactAlarms,
    health,
    strap,
    camera,
    clips,
    reminders,
    filePicker,
    output,
  };
}

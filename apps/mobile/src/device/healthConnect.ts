import type { Interval } from '@rung/domain';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
  type RecordResult,
} from 'react-native-health-connect';
import type { HealthSource } from '@/ports/health';

const RECORD_TYPES = ['SleepSession', 'HeartRateVariabilityRmssd', 'RestingHeartRate'] as const;
type WantedType = (typeof RECORD_TYPES)[number];

const ASLEEP: number[] = [
  SleepStageType.SLEEPING,
  SleepStageType.LIGHT,
  SleepStageType.DEEP,
  SleepStageType.REM,
];

async function isAvailable(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

async function readAll<Type extends WantedType>(
  type: Type,
  { start, end }: Interval,
): Promise<RecordResult<Type>[]> {
  const granted = await getGrantedPermissions();
  if (!granted.some(({ recordType, accessType }) => recordType === type && accessType === 'read')) {
    return [];
  }

  const timeRangeFilter = {
    operator: 'between',
    startTime: new Date(start).toISOString(),
    endTime: new Date(end).toISOString(),
  } as const;
  const records: RecordResult<Type>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(type, { timeRangeFilter, pageToken });
    records.push(...page.records);
    // The last page's token is null on some phones and empty on others.
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

/** A tracker that records no stages gives only the session, all of which then counts. */
function asleepIn(session: RecordResult<'SleepSession'>): Interval[] {
  const spans = session.stages?.length
    ? session.stages.filter(({ stage }) => ASLEEP.includes(stage))
    : [session];
  return spans.map(({ startTime, endTime }) => ({
    start: Date.parse(startTime),
    end: Date.parse(endTime),
  }));
}

export const healthConnect: HealthSource = {
  name: 'Health Connect',

  async requestAccess() {
    if (!(await isAvailable())) return 'unavailable';
    const granted = await requestPermission(
      RECORD_TYPES.map(recordType => ({ accessType: 'read', recordType })),
    );
    return granted.length > 0 ? 'asked' : 'refused';
  },

  async read(period) {
    if (!(await isAvailable())) throw new Error('Health Connect is unavailable.');
    const [sleep, hrv, restingHeartRate] = await Promise.all([
      readAll('SleepSession', period),
      readAll('HeartRateVariabilityRmssd', period),
      readAll('RestingHeartRate', period),
    ]);
    return {
      asleep: sleep.flatMap(asleepIn),
      hrv: hrv.map(({ time, heartRateVariabilityMillis, metadata }) => ({
        at: Date.parse(time),
        value: heartRateVariabilityMillis,
        source: `rmssd:${metadata?.dataOrigin ?? ''}`,
      })),
      restingHeartRate: restingHeartRate.map(({ time, beatsPerMinute, metadata }) => ({
        at: Date.parse(time),
        value: beatsPerMinute,
        source: `resting:${metadata?.dataOrigin ?? ''}`,
      })),
    };
  },
};

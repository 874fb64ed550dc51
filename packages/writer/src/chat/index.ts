export { logbookFrom, type Logbook } from './logbook.ts';
export type { LastAnswer, Understanding } from './query.ts';
export { respond, respondToEmergency, type ChatResponse } from './respond.ts';
export { isAboutHealth, isTopic } from './topics/index.ts';
export {
  dataForModel,
  modelQuery,
  QUERY_INSTRUCTIONS,
  queryFromModel,
} from './understanding/byModel.ts';
export { healthTopicOf } from './understanding/health/healthTopic.ts';
export { understand } from './understanding/understand.ts';

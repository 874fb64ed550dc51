import { NO_ADAPTATION } from '@rung/domain';
import { z } from 'zod';
import { adaptation, MOST_TARGETS, target } from './history.ts';
import { listUpTo, localDate } from './values.ts';

/** The user's own date. Left out, it is the date in UTC. */
export const today = localDate.optional();

/** What only the phone knows of today, so that the coach describes the session that Home shows. */
export const onPhone = z
  .object({
    accepted: adaptation.nullable(),
    acceptedFor: localDate.optional(),
    openTargets: listUpTo(MOST_TARGETS, target).nullable(),
  })
  .default({ accepted: NO_ADAPTATION, openTargets: null });

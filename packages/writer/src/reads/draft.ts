import type { CoachText, Read, Review } from '@rung/contract';
import type { Offer, Report } from '@rung/domain';
import type { Draft } from '../draft.ts';
import { sparedPain } from '../findings/circumstances.ts';

export type ReadDraft = Draft & {
  content: Read;
  /** The sessions that `content.restsOn` names. */
  sources: Report[];
};

type Extras = { review?: Review; offer?: Offer; isAboutPain?: boolean };

export function draftRead(
  text: CoachText,
  reports: Report[],
  { review, offer, isAboutPain = false }: Extras = {},
): ReadDraft {
  const sources = [...new Set(reports)];
  return {
    content: {
      ...text,
      review: review ?? null,
      offer: offer ? { liftId: offer.liftId, kind: offer.kind } : null,
      restsOn: sources.map(({ sessionId }) => sessionId),
    },
    sources,
    isAboutPain: isAboutPain || sources.some(sparedPain),
  };
}

export function citedIn({ citations }: CoachText, reports: Report[]): Report[] {
  return reports.filter(report =>
    citations.some(({ sessionId }) => sessionId === report.sessionId),
  );
}

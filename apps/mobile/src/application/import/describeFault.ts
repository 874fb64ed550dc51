import { formatCount, fromKg, LIMITS } from '@rung/domain';
import { t } from '@/i18n';
import type { RowFault } from '@/types/import';
import { shortened } from './text';

const LONGEST_QUOTE = 40;

export function describeFault(fault: RowFault): string {
  switch (fault.kind) {
    case 'cells':
    case 'empty':
    case 'no_name':
    case 'only_distance':
    case 'unknown_session':
      return t(`importing.faults.${fault.kind}`);
    case 'session_full':
      return t('importing.faults.session_full', {
        sets: formatCount(LIMITS.setsInSession.max),
        cardio: LIMITS.cardioInSession.max,
      });
    case 'date':
    case 'future':
    case 'unit':
      return t(`importing.faults.${fault.kind}`, { text: shortened(fault.text, LONGEST_QUOTE) });
    case 'not_a_number':
    case 'ambiguous_number':
      return t(`importing.faults.${fault.kind}`, {
        text: shortened(fault.text, LONGEST_QUOTE),
        column: fault.column,
      });
    case 'load':
      return t('importing.faults.load', {
        value: fault.weight,
        unit: fault.unit,
        min: LIMITS.loadKg.min,
        max: fromKg(LIMITS.loadKg.max, fault.unit),
      });
    case 'reps':
    case 'holdSeconds':
    case 'cardioSeconds':
    case 'distanceM':
    case 'effort':
      return t(`importing.faults.${fault.kind}`, {
        value: fault.value,
        min: LIMITS[fault.kind].min,
        max: formatCount(LIMITS[fault.kind].max),
      });
  }
}

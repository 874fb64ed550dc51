import { formatCount, fromKg, LIMITS, ROUTINE_LIMITS } from '@rung/domain';
import { t } from '@/i18n';
import type { RowFault } from '@/types/import';
import { shortened } from './text';

const LONGEST_QUOTE = 40;

export function describeFault(fault: RowFault): string {
  if (fault.kind === 'load') {
    const { weight: value, unit } = fault;
    const { min, max } = LIMITS.loadKg;
    return t('importing.faults.load', { value, unit, min, max: fromKg(max, unit) });
  }
  if (fault.kind === 'session_full') {
    const sets = formatCount(LIMITS.setsInSession.max);
    return t('importing.faults.session_full', { sets, cardio: LIMITS.cardioInSession.max });
  }
  if (fault.kind === 'routines_full') return t('routines.full', ROUTINE_LIMITS.routines);
  if ('value' in fault) {
    const { min, max } = LIMITS[fault.kind];
    return t(`importing.faults.${fault.kind}`, { value: fault.value, min, max: formatCount(max) });
  }
  if ('text' in fault) {
    const text = shortened(fault.text, LONGEST_QUOTE);
    return 'column' in fault
      ? t(`importing.faults.${fault.kind}`, { text, column: fault.column })
      : t(`importing.faults.${fault.kind}`, { text });
  }
  return t(`importing.faults.${fault.kind}`);
}

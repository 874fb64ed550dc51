import { dequal } from 'dequal/lite';
import type { Instant } from '../calendar.ts';

// Copies of a record are merged field by field, and the later edit wins. The result is the same
// in whatever order the copies meet, and however often. An optional field is cleared with null,
// because one that is left out stays as it was: the app that left it out may not know it.

/** When each field was last changed, by its name. One that never was has no time. */
export type EditTimes = Record<string, Instant | undefined>;

export type Editable = { editedAt?: EditTimes };

function editTimeOf({ editedAt }: Editable, field: string): Instant {
  return editedAt?.[field] ?? 0;
}

type Fields = Record<string, unknown>;

function changedFields(before: Fields, after: Fields): [field: string, value: unknown][] {
  const changed: [string, unknown][] = [];
  for (const field in after) {
    const value = after[field];
    if (value === before[field] || value === undefined || field === 'editedAt') continue;
    if (!dequal(value, before[field])) changed.push([field, value]);
  }
  return changed;
}

/** For a form that was open while its row changed: only what the user changed in it is applied. */
export function withFormChanges<Row extends Fields>(current: Row, opened: Row, saved: Row): Row {
  return { ...current, ...Object.fromEntries(changedFields(opened, saved)) };
}

/** Applies changes, and records the time of those that make a difference. */
export function editFields<Row extends Editable>(
  row: Row,
  changes: Partial<NoInfer<Row>>,
  now: Instant,
): Row {
  const changed = changedFields(row, changes);
  if (changed.length === 0) return row;

  // An edit comes after all that it has seen, whatever this phone's clock says.
  const earlierTimes = Object.keys(row).map(field => editTimeOf(row, field));
  const at = Math.max(now, Math.max(...earlierTimes) + 1);
  return {
    ...row,
    ...Object.fromEntries(changed),
    editedAt: { ...row.editedAt, ...Object.fromEntries(changed.map(([field]) => [field, at])) },
  };
}

/** Where neither copy of a field is the later, the first one's stands. */
export function mergeFields<Row extends Editable>(first: Row, second: Row): Row {
  const later = Object.entries(second).filter(
    ([field]) => editTimeOf(second, field) > editTimeOf(first, field),
  );
  const merged = { ...second, ...first };
  if (later.length === 0) return merged;

  const laterTimes = later.map(([field]) => [field, editTimeOf(second, field)] as const);
  return {
    ...merged,
    ...Object.fromEntries(later),
    editedAt: { ...first.editedAt, ...Object.fromEntries(laterTimes) },
  };
}

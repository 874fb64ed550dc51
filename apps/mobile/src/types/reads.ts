import type { Read } from '@rung/contract';
import type { LocalDate } from '@rung/domain';

export type KeptRead = {
  date: LocalDate;
  writing: Read;
  /** What it was written from, as this phone had it. The first release did not record that. */
  basis?: string;
};

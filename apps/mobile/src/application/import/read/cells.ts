import { parseDecimal } from '@rung/domain';
import type { RowFault } from '@/types/import';

/** Nearly every cell is one, and `parseDecimal` is slow enough to matter over 80,000 rows. */
const PLAIN_NUMBER = /^\d+(\.\d+)?(e[+-]\d\d?)?$/i;
/** How a spreadsheet's accounting format writes 0. */
const ACCOUNTING_ZERO = '-';

/** Where commas separate the cells, "1,250" is as likely to be a thousand and more as a decimal. */
const THOUSANDS_OR_DECIMAL = /^[1-9]\d{0,2},\d{3}$/;

/** No real name, date or number is this long, and a pasted page would be slow to parse. */
const LONGEST_VALUE = 200;

/** The place of each column, by its name in lower case. */
export type Header = { columns: Map<string, number>; width: number; delimiter: string };

/** One row of a table, read by the names of its columns. */
export class Cells {
  /** The first thing that could not be read. */
  fault: RowFault | null = null;
  private readonly header: Header;
  private readonly values: string[];

  constructor(header: Header, values: string[]) {
    this.header = header;
    this.values = values;
  }

  has(column: string): boolean {
    return this.header.columns.has(column);
  }

  /** Empty for a column that the file lacks. */
  wholeText(column: string): string {
    const index = this.header.columns.get(column);
    return index === undefined ? '' : (this.values[index]?.trim() ?? '');
  }

  text(column: string): string {
    return this.wholeText(column).slice(0, LONGEST_VALUE);
  }

  number(column: string): number | null {
    const text = this.text(column);
    if (text === '') return null;
    if (PLAIN_NUMBER.test(text)) return Number(text);
    if (text === ACCOUNTING_ZERO) return 0;

    if (this.header.delimiter === ',' && THOUSANDS_OR_DECIMAL.test(text)) {
      this.fault ??= { kind: 'ambiguous_number', column, text };
    }
    const number = parseDecimal(text);
    if (number === null) this.fault ??= { kind: 'not_a_number', column, text };
    return number;
  }

  unit<Name>(column: string, spellings: Map<string, Name>): Name | null {
    const text = this.text(column);
    const unit = spellings.get(text.toLowerCase()) ?? null;
    if (text !== '' && unit === null) this.fault ??= { kind: 'unit', text };
    return unit;
  }
}

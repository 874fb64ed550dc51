import Papa from 'papaparse';
import { t } from '@/i18n';
import { ImportError } from '../importError';
import type { Header } from './cells';
import { HEVY } from './hevy';
import type { Layout } from './layout';
import { RUNG_CSV } from './rungCsv';
import { STRONG } from './strong';

const LAYOUTS = [STRONG, HEVY, RUNG_CSV];
const DELIMITERS = [',', ';', '\t', '|'];

/** A title and empty rows may stand above the header, each padded to thousands of columns. */
const HEAD = { rows: 200, length: 300_000 };

export type FoundHeader = Header & { layout: Layout; rowNumber: number };

function candidatesIn(text: string, delimiter: string): FoundHeader[] {
  const { data } = Papa.parse<string[]>(text.slice(0, HEAD.length), {
    delimiter,
    preview: HEAD.rows,
  });
  return data.flatMap((names, index) => {
    const columns = new Map(names.map((name, place) => [name.trim().toLowerCase(), place]));
    const header = { columns, width: names.length, delimiter, rowNumber: index + 1 };
    return LAYOUTS.map(layout => ({ ...header, layout }));
  });
}

function missingColumns({ columns, layout: { required, weightColumns } }: FoundHeader): string[] {
  const missing = required.filter(column => !columns.has(column));
  const hasWeight = weightColumns.some(column => columns.has(column));
  return hasWeight ? missing : [...missing, ...weightColumns.slice(0, 1)];
}

/** The header decides the layout and the delimiter, since other rows hold decimal commas and notes. */
export function findHeader(text: string): FoundHeader {
  const candidates = DELIMITERS.flatMap(delimiter => candidatesIn(text, delimiter));
  const header = candidates.find(candidate => missingColumns(candidate).length === 0);
  if (header) return header;

  const [column] = candidates.map(missingColumns).find(missing => missing.length === 1) ?? [];
  throw new ImportError(
    column ? t('importing.errors.missingColumn', { column }) : t('importing.errors.noHeader'),
  );
}

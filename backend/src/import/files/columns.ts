import { InputError } from '../../errors';

/** Each field's column names, best first, with only their letters and digits. */
export type Spellings = Record<string, string[]>;

export interface Column {
  index: number;
  /** A unit that the header states, as in "Clearance (mm)". */
  unit?: string;
}

const squash = (name: string): string => name.toLowerCase().replace(/[^a-z0-9]/g, '');
const UNIT_SUFFIX = /^(?:in)?(m|metres|meters|cm|mm|t|tonnes|kg|ft)?$/;

function spelledAs(name: string, spelling: string): { unit?: string } | undefined {
  const plain = squash(name);
  const rest = plain.startsWith(spelling) && UNIT_SUFFIX.exec(plain.slice(spelling.length));
  return rest ? { unit: rest[1] } : undefined;
}

export function isKnownColumn(
  name: string,
  spellings: Spellings,
  mapped: Record<string, string>,
): boolean {
  return [...Object.values(spellings).flat(), ...Object.values(mapped).map(squash)].some(spelling =>
    spelledAs(name, spelling),
  );
}

/** Finds each field's column. `mapped` names columns outright. */
export function findColumns(
  header: string[],
  spellings: Spellings,
  mapped: Record<string, string>,
): Map<string, Column> {
  const columns = new Map<string, Column>();
  const isFree = (index: number) => ![...columns.values()].some(column => column.index === index);
  for (const [field, name] of Object.entries(mapped)) {
    const index = header.findIndex(cell => squash(cell) === squash(name));
    if (index < 0)
      throw new InputError(
        `--map ${field}=${name}: the file has no such column; it has ${header.join(', ')}`,
      );
    columns.set(field, { index, unit: /[^a-z](mm|cm|kg|ft)\W*$/i.exec(name)?.[1].toLowerCase() });
  }
  for (const [field, names] of Object.entries(spellings)) {
    for (const spelling of names) {
      if (columns.has(field)) break;
      const found = header.flatMap((cell, index) =>
        isFree(index) && spelledAs(cell, spelling) ? { index, ...spelledAs(cell, spelling) } : [],
      );
      if (found.length > 1)
        throw new InputError(
          `two columns could be ${field}: ${found.map(({ index }) => `"${header[index]}"`).join(' and ')}`,
        );
      if (found.length === 1) columns.set(field, found[0]);
    }
  }
  return columns;
}

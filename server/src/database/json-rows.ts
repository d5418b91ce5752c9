// Whole rows travel in and out of the charge's statements as JSON, keyed by column name.

function remembering(rename: (key: string) => string) {
  const names = new Map<string, string>();
  return (key: string): string => {
    const name = names.get(key) ?? rename(key);
    if (!names.has(key)) names.set(key, name);
    return name;
  };
}

const columnOf = remembering((key) => key.replace(/[A-Z]/g, '_$&').toLowerCase());
const fieldOf = remembering((key) => key.replace(/_./g, (pair) => pair.slice(1).toUpperCase()));

/** Leaves out nulls, which is how the database reads a missing key. */
export function toColumns(row: object): object {
  const columns: Record<string, unknown> = {};
  for (const key in row) {
    const value: unknown = row[key as keyof object];
    if (value !== null) columns[columnOf(key)] = value;
  }
  return columns;
}

export function fromColumns<Row>(json: object | null): Row | null {
  if (!json) return null;
  const row: Record<string, unknown> = {};
  for (const key in json) row[fieldOf(key)] = json[key as keyof object];
  if (typeof row.createdAt === 'string') row.createdAt = new Date(row.createdAt).toISOString();
  return row as Row;
}

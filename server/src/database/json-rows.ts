/** Whole rows travel in and out of the charge's statements as JSON, keyed by column name. */
function renamingKeys(rename: (key: string) => string) {
  const names = new Map<string, string>();
  return (row: object): object => {
    const renamed: Record<string, unknown> = {};
    for (const [key, value] of Object.entries(row)) {
      if (!names.has(key)) names.set(key, rename(key));
      renamed[names.get(key)!] = value;
    }
    return renamed;
  };
}

export const toColumns = renamingKeys((key) => key.replace(/[A-Z]/g, '_$&').toLowerCase());

const toFields = renamingKeys((key) =>
  key.replace(/_(.)/g, (_, first: string) => first.toUpperCase()),
);

export function fromColumns<Row>(json: object | null): Row | null {
  if (!json) return null;
  const row: { createdAt?: string } = toFields(json);
  if (row.createdAt) row.createdAt = new Date(row.createdAt).toISOString();
  return row as Row;
}

// Rows looked up by their parent's id. A Map, because "constructor" is a legal id.
export function groupedBy<Row, Key extends keyof Row>(
  rows: Row[],
  key: Key
): (value: Row[Key]) => Row[] {
  const groups = new Map<Row[Key], Row[]>();
  for (const row of rows) {
    const group = groups.get(row[key]);
    if (group) group.push(row);
    else groups.set(row[key], [row]);
  }
  return (value) => groups.get(value) ?? [];
}

export const byId = <Row extends { id: string }>(rows: Row[]): Map<string, Row> =>
  new Map(rows.map((row) => [row.id, row]));

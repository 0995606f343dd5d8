// A deduplicating table of the lock plan, whose rows other tables refer to by index.

interface PlanTable<Row> {
  rows: Row[];
  /** Returns the index of the row for `key`. The first call for a key appends `createRow()`. */
  getIndex: (key: string, createRow: () => Row) => number;
}

export function createPlanTable<Row>(): PlanTable<Row> {
  const rows: Row[] = [];
  const indexesByKey = new Map<string, number>();

  function getIndex(key: string, createRow: () => Row): number {
    let index = indexesByKey.get(key);
    if (index === undefined) {
      index = rows.push(createRow()) - 1;
      indexesByKey.set(key, index);
    }
    return index;
  }

  return { rows, getIndex };
}

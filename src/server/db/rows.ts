/** Names the values of a row. An object literal does that many times faster than a loop. */
export function rowMaker<Row>(columns: string[]): (values: unknown[]) => Row {
  const fields = columns.map((name, index) => `${JSON.stringify(name)}: values[${index}]`);
  return new Function('values', `return { ${fields} }`) as (values: unknown[]) => Row;
}

/** Returns the `values` that a form marks in `dirtyFields`, so that a save leaves other people's edits alone. */
export function pickChangedValues<Values extends object>(values: Values, dirtyFields: object): Partial<Values> {
  const changedNames = Object.keys(dirtyFields);
  return Object.fromEntries(Object.entries(values).filter(([name]) => changedNames.includes(name))) as Partial<Values>;
}

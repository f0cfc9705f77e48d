/** Cells repeat within a column, so each distinct text is read once per file. */
export function memoizeByText<Value>(readText: (text: string) => Value): (text: string) => Value {
  const cache = new Map<string, Value>();
  return (text) => {
    if (!cache.has(text)) cache.set(text, readText(text));
    return cache.get(text) as Value;
  };
}

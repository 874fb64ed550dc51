/** For a table that takes a while to build, so that only a process which is asked a question pays. */
export function once<Value>(build: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= build());
}

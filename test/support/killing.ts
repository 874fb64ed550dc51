/** Runs `work` on a store whose app dies at the given write. Says whether the work got to its end first. */
export function runUntilKilled(store, writesAllowed, work) {
  const { set, remove } = store;
  let writes = 0;
  const counted =
    write =>
    (...args) => {
      writes += 1;
      if (writes > writesAllowed) throw new Error('Killed');
      return write(...args);
    };

  Object.assign(store, { set: counted(set), remove: counted(remove) });
  try {
    work();
  } catch (error) {
    if (writes <= writesAllowed) throw error;
  } finally {
    Object.assign(store, { set, remove });
  }
  return writes <= writesAllowed;
}

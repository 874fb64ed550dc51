/** Runs `work` on a store whose app dies at the given write. Says whether the work got to its end first. */
export function runUntilKilled(store, writesAllowed, work) {
  const { set, remove } = store;
  const killed = new Error('Killed');
  let writesLeft = writesAllowed;
  const counted =
    write =>
    (...args) => {
      if (writesLeft === 0) throw killed;
      writesLeft -= 1;
      return write(...args);
    };

  Object.assign(store, { set: counted(set), remove: counted(remove) });
  try {
    work();
    return true;
  } catch (error) {
    if (error !== killed) throw error;
    return false;
  } finally {
    Object.assign(store, { set, remove });
  }
}

const batches = require('./batches.cjs');

/** Keeps a file from running by itself when its batch runs too. */
module.exports = function filter(chosen) {
  const batched = chosen.flatMap(file => batches[file] ?? []);
  return { filtered: chosen.filter(file => !batched.includes(file)).map(test => ({ test })) };
};

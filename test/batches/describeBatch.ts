import { relative } from 'node:path';
import batches from './batches.cjs';

export function describeBatch(batch) {
  for (const file of batches[batch]) {
    describe(relative('.', file), () => {
      afterAll(() => jest.useRealTimers());
      jest.requireActual(file);
    });
  }
}

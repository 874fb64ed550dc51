/** Lets taps be answered and frames be drawn in the middle of long work. */
export function yieldThread(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

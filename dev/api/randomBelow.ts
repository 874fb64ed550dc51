export function randomBelow(limit: number): number {
  return Math.floor(Math.random() * limit);
}

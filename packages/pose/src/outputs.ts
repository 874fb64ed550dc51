/** A model's output tensors, in the order of its file. */
export type Outputs = Float32Array[];

export function valueAt(tensor: Float32Array | undefined, index: number): number {
  'worklet';
  const value = tensor?.[index];
  if (value === undefined) throw new Error('The output does not have the shape of BlazePose.');
  return value;
}

export function sigmoid(logit: number): number {
  'worklet';
  return 1 / (1 + Math.exp(-logit));
}

/**
 * Cuts the person mask and the 3D landmarks out of BlazePose. Rung reads neither, and they take a
 * third of the model's time. A `.tflite` file is a FlatBuffer, and two of its lists are shortened.
 */
import { readFileSync, writeFileSync } from 'node:fs';

const KEPT_OUTPUTS = { landmarks: 0, presence: 1, heatmap: 3 };

/** Field numbers in the TensorFlow Lite schema. */
const MODEL = { subgraphs: 2 };
const SUBGRAPH = { outputs: 2, operators: 3 };
const OPERATOR = { inputs: 1, outputs: 2 };

const [source, target] = process.argv.slice(2);
if (!source || !target) throw new Error('Usage: npx tsx prune.ts ORIGINAL.tflite PRUNED.tflite');
const file = readFileSync(source);

const read = (at: number): number => file.readInt32LE(at);
const follow = (pointerAt: number): number => pointerAt + read(pointerAt);

/** Where a list starts: with its length, which its four-byte items follow. */
function listAt(table: number, field: number): number {
  const fieldOffsets = table - read(table) + 4;
  return follow(table + file.readUInt16LE(fieldOffsets + 2 * field));
}

function itemsAt(table: number, field: number): number[] {
  const list = listAt(table, field);
  return Array.from({ length: read(list) }, (_, index) => list + 4 * (index + 1));
}

function writeList(list: number, items: number[], kind: 'numbers' | 'pointers'): void {
  let at = file.writeInt32LE(items.length, list);
  for (const item of items) at = file.writeInt32LE(kind === 'pointers' ? item - at : item, at);
}

function operatorsBehind(outputs: number[], operators: number[]): number[] {
  const needed = new Set(outputs);
  const isNeeded = (operator: number): boolean =>
    itemsAt(operator, OPERATOR.outputs).some(at => needed.has(read(at)));
  for (const operator of operators.toReversed()) {
    if (isNeeded(operator)) itemsAt(operator, OPERATOR.inputs).forEach(at => needed.add(read(at)));
  }
  return operators.filter(isNeeded);
}

for (const graph of itemsAt(follow(0), MODEL.subgraphs).map(follow)) {
  const outputs = itemsAt(graph, SUBGRAPH.outputs)
    .filter((_, index) => Object.values(KEPT_OUTPUTS).includes(index))
    .map(read);
  const operators = operatorsBehind(outputs, itemsAt(graph, SUBGRAPH.operators).map(follow));
  writeList(listAt(graph, SUBGRAPH.outputs), outputs, 'numbers');
  writeList(listAt(graph, SUBGRAPH.operators), operators, 'pointers');
}
writeFileSync(target, file);

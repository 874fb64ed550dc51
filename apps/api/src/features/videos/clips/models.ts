import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';
import type { Outputs } from '@rung/pose';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { compileFunction } from 'node:vm';

type Model = (input: Float32Array<ArrayBuffer>) => Promise<Outputs>;
export type Models = { detector: Model; landmarker: Model };

const require = createRequire(import.meta.url);

/**
 * LiteRT is made for browsers, and loads its WebAssembly glue as a web worker would. That script
 * is CommonJS inside an ES module package, so Node can neither import nor require it.
 */
function importScripts(path: string): void {
  const source = `${readFileSync(path, 'utf8')}\nself.ModuleFactory = ModuleFactory;`;
  compileFunction(source, ['require', '__dirname']).call(null, require, dirname(path));
}

async function loadModel(file: string): Promise<Model> {
  const weights = readFileSync(require.resolve(`@rung/pose/models/${file}`));
  const model = await loadAndCompile(weights, { accelerator: 'wasm' });
  const shape = model.getInputDetails()[0]?.shape;

  return async values => {
    const input = new Tensor(values, shape);
    const tensors = await model.run([input]);
    const outputs = tensors.map(tensor => tensor.toTypedArray());
    [input, ...tensors].forEach(tensor => tensor.delete());
    return outputs.filter(output => output instanceof Float32Array);
  };
}

/** Sets globals and works only once, so it belongs in a process of its own. */
export async function loadModels(): Promise<Models> {
  Object.assign(globalThis, { self: globalThis, importScripts });
  await loadLiteRt(join(dirname(require.resolve('@litertjs/core/package.json')), 'wasm'));
  return {
    detector: await loadModel('pose_detection.tflite'),
    landmarker: await loadModel('pose_landmark_lite.tflite'),
  };
}

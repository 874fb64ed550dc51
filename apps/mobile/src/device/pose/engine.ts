import detectorWeights from '@rung/pose/models/pose_detection.tflite';
import landmarkWeights from '@rung/pose/models/pose_landmark_lite.tflite';
import { Asset } from 'expo-asset';
import { loadTensorflowModel, type TensorflowModel } from 'react-native-fast-tflite';

/** The garbage collector frees these. Disposing of them could pull them from under a frame. */
export type Engine = { detector: TensorflowModel; landmarker: TensorflowModel };

/** An Android release names an asset without a URL, and the loader takes nothing but URLs. */
async function loadModel(weights: number): Promise<TensorflowModel> {
  const { localUri } = await Asset.fromModule(weights).downloadAsync();
  if (!localUri) throw new Error('The pose model is missing from the app.');
  return loadTensorflowModel({ url: localUri }, []);
}

export async function loadEngine(): Promise<Engine> {
  const [detector, landmarker] = await Promise.all([
    loadModel(detectorWeights),
    loadModel(landmarkWeights),
  ]);
  return { detector, landmarker };
}

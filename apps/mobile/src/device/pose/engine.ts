import detectorWeights from '@rung/pose/models/pose_detection.tflite';
import landmarkWeights from '@rung/pose/models/pose_landmark_lite.tflite';
import { Asset } from 'expo-asset';
import { loadTensorflowModel, type TensorflowModel } from 'react-native-fast-tflite';
import { createResizer, type Resizer } from 'react-native-vision-camera-resizer';

/** The size at which the models' crops are cut from a frame. */
export const RESIZED = { width: 480, height: 640 };

/** The garbage collector frees these. Disposing of them could pull them from under a frame. */
export type Engine = { resizer: Resizer; detector: TensorflowModel; landmarker: TensorflowModel };

/** An Android release names an asset without a URL, and the loader takes nothing but URLs. */
async function loadModel(weights: number): Promise<TensorflowModel> {
  const { localUri } = await Asset.fromModule(weights).downloadAsync();
  if (!localUri) throw new Error('The pose model is missing from the app.');
  return loadTensorflowModel({ url: localUri }, []);
}

/** Rejects on an Android phone without Vulkan, which the resizer needs. */
export async function loadEngine(): Promise<Engine> {
  const [resizer, detector, landmarker] = await Promise.all([
    createResizer({
      ...RESIZED,
      // With no bars and nothing cut off, a share of the result is that share of the frame.
      scaleMode: 'stretch',
      channelOrder: 'rgb',
      dataType: 'uint8',
      pixelLayout: 'interleaved',
    }),
    loadModel(detectorWeights),
    loadModel(landmarkWeights),
  ]);
  return { resizer, detector, landmarker };
}

/// <reference types="expo/types" />
/// <reference types="uniwind/types" />

declare module '*.jpg' {
  const asset: number;
  export default asset;
}

declare module '*.wav' {
  const asset: number;
  export default asset;
}

declare module '*.mp4' {
  const asset: number;
  export default asset;
}

declare module '*.tflite' {
  const asset: number;
  export default asset;
}

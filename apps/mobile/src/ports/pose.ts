import type { Picture, PoseFrame } from '@rung/domain';
import type { ComponentType } from 'react';

export type Facing = 'front' | 'back';

export type SeenPose = { frame: PoseFrame; picture: Picture };

export type PoseViewProps = {
  facing: Facing;
  /** False stops the camera, and keeps it and the models ready to start again. */
  isActive?: boolean;
  onPose: (frame: PoseFrame, picture: Picture) => void;
  /** The camera or the model has failed, and no more poses will come. */
  onFailed: (error: unknown) => void;
};

export type PoseSource = {
  /** Asks for the camera if it has to. False when it is refused. */
  requestAccess: () => Promise<boolean>;
  /** Shows the whole picture, centred in its parent. The front camera shows it as a mirror does. */
  View: ComponentType<PoseViewProps>;
};

import type { Modality } from '@rung/domain';
import type { IconName } from '@rung/ui';

export const MODALITY_ICONS: Record<Modality, IconName> = {
  run: 'footprints',
  row: 'kayak',
  bike: 'person-cycling',
  ski: 'mountain-snow',
  swim: 'waves-ladder',
  sled: 'chevrons-right',
  other: 'activity',
};

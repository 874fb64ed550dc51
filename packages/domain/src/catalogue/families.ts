import { DEEP_LUNGS } from './families/advanced/deepLungs.ts';
import { FINE_CONTROL } from './families/advanced/fineControl.ts';
import { FIVE_LONG_MINUTES } from './families/advanced/fiveLongMinutes.ts';
import { OWN_WEIGHT } from './families/advanced/ownWeight.ts';
import { PACKED_HOUR } from './families/advanced/packedHour.ts';
import { PLATES_AND_HANDLES } from './families/advanced/platesAndHandles.ts';
import { SHORT_FUSE } from './families/advanced/shortFuse.ts';
import { THICK_TIMBER } from './families/advanced/thickTimber.ts';
import { TWO_HEAVY_SEASONS } from './families/advanced/twoHeavySeasons.ts';
import { TWO_ON_THE_CLOCK } from './families/advanced/twoOnTheClock.ts';
import { FILLING_OUT } from './families/beginner/fillingOut.ts';
import { FINDING_THE_SNAP } from './families/beginner/findingTheSnap.ts';
import { FIRST_BELL } from './families/beginner/firstBell.ts';
import { FLOOR_AND_BELL } from './families/beginner/floorAndBell.ts';
import { LEARNING_THE_HANDLE } from './families/beginner/learningTheHandle.ts';
import { LITTLE_BY_LITTLE } from './families/beginner/littleByLittle.ts';
import { MORE_BREATH } from './families/beginner/moreBreath.ts';
import { TWENTY_MINUTES } from './families/beginner/twentyMinutes.ts';
import { BAR_BESIDE_BELL } from './families/intermediate/barBesideBell.ts';
import { BROADER_FRAME } from './families/intermediate/broaderFrame.ts';
import { LONG_WAY_ROUND } from './families/intermediate/longWayRound.ts';
import { MATCHED_PAIR } from './families/intermediate/matchedPair.ts';
import { ONE_TWO_THREE } from './families/intermediate/oneTwoThree.ts';
import { QUICK_HIPS } from './families/intermediate/quickHips.ts';
import { SHRINKING_RESTS } from './families/intermediate/shrinkingRests.ts';
import { SPARE_ROOM_SIZE } from './families/intermediate/spareRoomSize.ts';
import { STEADY_CLIMB } from './families/intermediate/steadyClimb.ts';
import { SWING_AND_STAND } from './families/intermediate/swingAndStand.ts';
import { TIDY_LINES } from './families/intermediate/tidyLines.ts';
import type { Family } from './family.ts';

/** Of those for one level and goal, the first is the one that onboarding assigns. */
export const FAMILIES: Family[] = [
  FIRST_BELL,
  FILLING_OUT,
  FINDING_THE_SNAP,
  LITTLE_BY_LITTLE,
  MORE_BREATH,
  LEARNING_THE_HANDLE,
  FLOOR_AND_BELL,
  TWENTY_MINUTES,
  STEADY_CLIMB,
  BROADER_FRAME,
  QUICK_HIPS,
  SHRINKING_RESTS,
  LONG_WAY_ROUND,
  TIDY_LINES,
  SPARE_ROOM_SIZE,
  BAR_BESIDE_BELL,
  MATCHED_PAIR,
  SWING_AND_STAND,
  ONE_TWO_THREE,
  TWO_HEAVY_SEASONS,
  THICK_TIMBER,
  SHORT_FUSE,
  PACKED_HOUR,
  DEEP_LUNGS,
  FINE_CONTROL,
  PLATES_AND_HANDLES,
  OWN_WEIGHT,
  TWO_ON_THE_CLOCK,
  FIVE_LONG_MINUTES,
];

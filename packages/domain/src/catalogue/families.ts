import { ADVANCED_FAMILIES } from './families/advanced.ts';
import { BEGINNER_FAMILIES } from './families/beginner.ts';
import { INTERMEDIATE_FAMILIES } from './families/intermediate.ts';
import type { Family } from './family.ts';

export const FAMILIES: Family[] = [
  ...BEGINNER_FAMILIES,
  ...INTERMEDIATE_FAMILIES,
  ...ADVANCED_FAMILIES,
];

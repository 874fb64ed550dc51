/** In a box of 64 by 80. */
export const BELL_PATHS = {
  handle: 'M19 35 12.4 17.5C9.8 10.5 13 5.5 20 5.5h24c7 0 10.2 5 7.6 12L45 35',
  bands: 'M14.1 22l1.9 5M49.9 22 48 27',
  body: 'M18.5 79a27 27 0 1 1 27 0Z',
};

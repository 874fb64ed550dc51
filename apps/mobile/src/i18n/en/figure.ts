export const figure = {
  moving: '{{lift}}, shown by a moving figure',
  stills: '{{lift}}, shown by a figure in its key positions',
} as const;

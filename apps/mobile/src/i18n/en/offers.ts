export const offers = {
  title: 'Offers',
  text: 'Nothing changes until you take one, and you can undo it until you next train that lift.',
  open_one: 'An offer is waiting',
  open_other: 'Offers are waiting for {{count}} lifts',
  taken_one: 'You changed a lift',
  taken_other: 'You changed {{count}} lifts',
  changed: 'Now {{dose}}',
  undo: 'Undo',
  none: {
    title: 'No offer is waiting',
    text: 'One comes when a lift earns a bell, stalls or turns out too easy.',
  },
  lighterBell: {
    title: 'A bell of {{weight}} would open the rest of this program',
    text: 'Until then, easier lifts take the place of these: {{lifts}}.',
  },
} as const;

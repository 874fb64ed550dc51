export const app = {
  damagedRecord:
    'One stored record was damaged. Rung rebuilds it, or fetches it again if it had synced.',
  storageFull:
    'This phone’s storage is full. Your history is safe, but free some space to log more.',
  notSaved:
    'That was not saved, because this phone’s storage is full. Free some space and try again.',
  needsUpdate: 'Update Rung to see this. It uses something that this version does not know.',
  unknownRecords:
    'Update Rung to see all your training. Part of it comes from a newer version, and is kept safe until then.',
  clockWasAhead: 'Some training was logged with a clock that ran ahead, and has been moved back.',
  tabs: {
    Home: 'Home',
    Programs: 'Programs',
    Progress: 'Progress',
    Profile: 'Profile',
    Groups: 'Groups',
  },
  offline: 'You are offline. This needs connection.',
  unreachable: 'Rung could not be reached. Check your connection and try again.',
  failed:
    'That did not go through. Try again, and if it keeps happening, share the error reports from Profile.',
  errors: {
    screen: {
      title: 'This screen stopped working',
      text: 'Everything you logged is safe on this phone.',
    },
    start: {
      title: 'Rung could not start',
      text: 'Everything you logged is still on this phone. If its storage is full, free some space.',
    },
    update: {
      title: 'Update Rung to go on',
      text: 'Your training on this phone was saved by a newer version. It is untouched.',
    },
  },
  name: 'Rung',
  terms: 'Terms',
  privacy: 'Privacy',
} as const;

export const app = {
  damagedRecord:
    'One stored record was damaged and has been set aside. The rest of your training is intact.',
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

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
  failed: 'That did not go through. Try again. ({{cause}})',
  crash: {
    title: 'This screen stopped working',
    text: 'Everything you logged is safe on this phone.',
  },
  name: 'Rung',
  terms: 'Terms',
  privacy: 'Privacy',
} as const;

export const chat = {
  openers: {
    progress: 'How is my squat going?',
    bell: 'When do I get a heavier bell?',
    totals: 'How much did I lift last month?',
  },
  emptyTitle: 'Ask your coach',
  emptyText: 'Answers come from your own sessions, and point to the ones they rest on.',
  title: 'Coach chat',
  label: 'Ask about your training',
  thinking: 'Reading your sessions',
  send: 'Send',
} as const;

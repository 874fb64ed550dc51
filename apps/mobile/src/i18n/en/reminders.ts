export const reminders = {
  name: 'Reminders',
  detail: 'On training days, unless you have already trained',
  time: 'Time',
  blocked: 'Notifications are off',
  blockedDetail: 'Allow them in Settings to get your reminders',
  channel: 'Training reminders',
  title: 'Today is a training day',
  body: 'Your session is ready when you are.',
  lastBody: 'This is the last reminder until you next open Rung. Your plan will be waiting.',
} as const;

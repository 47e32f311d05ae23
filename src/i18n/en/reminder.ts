export const reminder = {
  title: 'Daily reminder',
  toggle: 'Remind me every day',
  heading: 'Make it a habit',
  explanation:
    'One gentle nudge a day. Rest days are part of the practice, so skip it whenever you like.',
  status: { off: 'Off', blocked: 'Not allowed' },
  time: 'Time',
  presets: { morning: 'Morning', midday: 'Midday', evening: 'Evening', bedtime: 'Before bed' },
  customTime: 'Custom time',
  blocked: {
    title: 'Notifications are off',
    message: 'To get your reminder, allow notifications in Settings.',
  },
  updateFailed: 'Couldn’t update your daily reminder.',
  notification: {
    title: 'A few minutes for your face',
    body: 'Pick a routine and let your face unwind.',
  },
};

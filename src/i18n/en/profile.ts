export const profile = {
  progress: {
    weekStreak: 'Week streak',
    monthSessions: 'This month',
    monthMinutes: 'Minutes',
    noSession: 'No session',
    today: 'Today',
  },
  sessionCount: { one: '%{count} session', other: '%{count} sessions' },
  history: {
    title: 'History',
    seeAll: 'See all',
    showAll: 'Show all',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    emptyTitle: 'Your history starts here',
    emptyMessage:
      'Finish a guided session and it’s saved here. One a week keeps your streak going.',
    browseRoutines: 'Browse routines',
  },
  log: {
    title: 'Session',
    feedback: 'Feeling and note',
    clear: 'Clear',
    delete: 'Delete session',
    deleteTitle: 'Delete this session?',
    deleteMessage: 'It will be removed from your history and progress. This can’t be undone.',
    deleteConfirm: 'Delete',
    deleteFailed: 'Couldn’t delete this session. Try again.',
  },
  settings: {
    title: 'Settings',
    language: 'Language',
    systemLanguage: 'System',
    voiceCues: 'Voice cues',
  },
  about: {
    title: 'About',
    version: 'Version %{version}',
  },
};

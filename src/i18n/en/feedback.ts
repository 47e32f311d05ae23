export const feedback = {
  completedTitle: 'Session complete',
  endedEarlyTitle: 'Session ended early',
  summary: { duration: 'Duration', steps: 'Steps' },
  question: 'How did it feel?',
  feelings: {
    1: 'Uncomfortable',
    2: 'Slightly uncomfortable',
    3: 'Neutral',
    4: 'Relaxed',
    5: 'Very relaxed',
  },
  note: {
    label: 'Note',
    placeholder: 'Add a note (optional)',
    tooLong: 'Shorten your note.',
  },
  skip: 'Skip',
  leaveWithoutSaving: 'Leave without saving',
  discard: {
    title: 'Discard what you entered?',
    body: 'Your changes to the feeling and note haven’t been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
};

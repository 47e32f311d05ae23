export const common = {
  appName: 'Jadeline',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  continue: 'Continue',
  done: 'Done',
  notNow: 'Not now',
  openSettings: 'Open Settings',
  retry: 'Retry',
  save: 'Save',
  saveFailed: 'Couldn’t save to this phone. Free up some storage and try again.',
  tabs: {
    Routines: 'Routines',
    Acupoints: 'Acupoints',
    Favorites: 'Favorites',
    Profile: 'Profile',
  },
  dateFormats: {
    monthDay: 'MMM D',
    date: 'MMM D, YYYY',
    fullDate: 'dddd, MMMM D, YYYY',
    weekday: 'dd',
    month: 'MMMM YYYY',
    time: 'h:mm A',
  },
  welcome: {
    tagline: 'Facial massage, drawn on your face.',
    disclaimerTitle: 'Self-care, not medical advice',
    disclaimerBody:
      'Stop if anything hurts. Ask a clinician after injections or with a skin condition.',
    privacyTitle: 'Your face stays on your phone',
    privacyBody: 'No image is recorded or uploaded.',
    accept: 'I understand',
    readDisclaimer: 'Read the full disclaimer',
  },
  failures: {
    storage: {
      title: 'Couldn’t open your data',
      message: 'Nothing has been deleted. Check that this phone has free storage, then try again.',
    },
    render: {
      title: 'Something went wrong',
      message: 'Your saved sessions and favorites are safe. Try again to reopen Jadeline.',
    },
  },
};

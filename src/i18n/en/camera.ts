export const camera = {
  faceLost: {
    title: 'Bring your face into the frame',
    hint: 'Paused. Lower hands or add light.',
  },
  error: {
    title: 'The camera didn’t start',
    message: 'Close any other app that is using the camera, then try again.',
  },
  permission: {
    Session: {
      title: 'Your phone is the mirror',
      message: 'Jadeline uses the front camera to draw each stroke on your own face.',
    },
    FindAcupoint: {
      title: 'Your phone is the mirror',
      message: 'Jadeline uses the front camera to mark this point on your own face.',
    },
    denied: {
      title: 'Camera access is off',
      message: 'Allow the camera for Jadeline in Settings, then come back to continue.',
    },
    onDevice: { title: 'Processed on this device', body: 'No image leaves your phone.' },
    noRecording: { title: 'Nothing is recorded', body: 'No photos, video or sound.' },
    allow: 'Allow camera',
    requestFailed: 'That didn’t work. Open the Settings app and allow the camera for Jadeline.',
  },
  unsupported: {
    Session: {
      title: 'Guided sessions need a device with face tracking',
      message: 'You can still follow this routine with a mirror. Tap any step to see how it moves.',
    },
    FindAcupoint: {
      title: 'Finding a point on your face needs a device with face tracking',
      message: 'You can still find it with a mirror, using the diagram and the description.',
    },
  },
};

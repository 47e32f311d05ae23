export const routines = {
  greetings: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  lastSession: {
    title: 'Last session: %{date}',
    emptyTitle: 'No sessions yet',
    emptyHint: 'Pick a routine to see its steps.',
    repeat: 'Repeat',
  },
  scenarios: {
    brows: {
      title: 'Brow & Eye Break',
      description: 'A short pause from the screen, along the brows and out to the temples.',
    },
    forehead: {
      title: 'Forehead Unwind',
      description: 'Slow strokes up and outward, after a long stretch of focus.',
    },
    cheeks: {
      title: 'Cheek Refresh',
      description: 'Long, light sweeps from the center of the face out to the ears.',
    },
    mouth: {
      title: 'Easy Smile',
      description: 'Small strokes around the lips, after a day of talking.',
    },
    jaw: {
      title: 'Jaw Unwind',
      description: 'Unclench your teeth and spend a few minutes on the jaw muscles.',
    },
    morning: {
      title: 'Morning Refresh',
      description: 'One pass from jaw to forehead that fits into your morning skincare.',
    },
    evening: {
      title: 'Evening Full Face',
      description: 'Every area in turn, unhurried, with six acupoints to close the day.',
    },
  },
  areas: {
    brows: 'Brows',
    forehead: 'Forehead',
    cheeks: 'Cheeks',
    mouth: 'Mouth',
    jaw: 'Jaw',
    full: 'Full face',
  },
  method: 'Method',
  methods: { hands: 'Hands', tool: 'Tool' },
  phases: { warmup: 'Warm-up', care: 'Facial care', acupressure: 'Finishing acupressure' },
  minuteCount: '%{count} min',
  stepCount: { one: '%{count} step', other: '%{count} steps' },
  repCount: { one: '%{count} rep', other: '%{count} reps' },
  tempo: '%{seconds} seconds per rep',
  pressTempo: 'Press for %{pressSeconds} seconds, release for %{releaseSeconds}',
  aboutAcupoint: 'About this acupoint',
  start: 'Start guided session',
  lockedHint: 'Guided sessions need a subscription.',
  preparation: {
    title: 'Preparation',
    items: {
      wash: 'Clean hands, face',
      eyewear: 'No glasses or contacts',
      hair: 'Hair back',
      oil: 'Facial oil',
      tissue: 'Tissue',
      tool: 'Clean, unchipped tool',
      phone: 'Phone at eye level',
    },
  },
  toolGuide: {
    title: 'Using the tool',
    angle: { title: 'Angle', body: 'Almost flat, about 15° to the skin.' },
    longEdge: { title: 'Long edge', body: 'Cheeks and forehead.' },
    notch: { title: 'Notch', body: 'Jawline and brows.' },
    pressure: {
      title: 'Light pressure, always with oil',
      body: 'Glide one way and take the tool off the skin to return.',
    },
    excludedAreas: 'Never on the lips or directly under the eyes.',
    handsInstead:
      'Use your hands instead if you have rosacea. If you take blood thinners or have a bleeding disorder or a history of clots, skip the tool and ask a clinician first.',
  },
};

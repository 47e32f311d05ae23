export const safety = {
  title: 'Safety advice',
  introduction:
    'Facial massage should feel comfortable from start to finish. This is general self-care information, not medical advice.',
  sections: {
    beforeStart: 'Before you start',
    everyTime: 'Every time',
    warningSigns: 'Warning signs',
  },
  injections: {
    title: 'Botulinum toxin or filler',
    advice: 'Wait at least 2 weeks, and ask the person who gave the injection.',
  },
  bleeding: {
    title: 'Blood thinners, a bleeding disorder or past clots',
    advice: 'Don’t use a tool, and ask a clinician first.',
  },
  brokenSkin: {
    title: 'Broken skin, infection, rash, eczema or a burn',
    advice: 'Wait until your skin has healed.',
  },
  acne: { title: 'Active acne', advice: 'Skip that area.' },
  rosacea: {
    title: 'Rosacea',
    advice: 'Don’t use a tool. During a flare, don’t massage at all.',
  },
  pregnancy: { title: 'Pregnancy', advice: 'Ask a clinician first.' },
  procedures: {
    title: 'Surgery, cosmetic threads, laser, a peel or an unexplained lump',
    advice: 'Ask the clinician in charge of your care first.',
  },
  eyes: {
    title: 'Around the eyes',
    advice:
      'Stay on the bone. Skip the area if you have an eye infection or glaucoma, or had eye surgery recently.',
  },
  neck: {
    title: 'The neck',
    advice: 'Never press on the front or side of your neck, where the carotid arteries run.',
  },
  stop: {
    title: 'When to stop',
    advice:
      'Stop if you notice pain, dizziness, nausea, numbness, bruising, swelling or redness that lasts.',
  },
  urgent: {
    title: 'When to get urgent care',
    advice:
      'Get medical help right away for a change in vision, a drooping face, slurred speech or a sudden, severe headache.',
  },
};

export const legal = {
  disclaimer: {
    title: 'Medical disclaimer',
    summary: 'Jadeline is a general self-care reference. It is not medical advice.',
    sections: {
      scope: {
        title: 'Not a medical device',
        body: 'Jadeline does not diagnose, treat, cure or prevent any condition, and promises no change in your health or appearance. Acupoint names and locations come from traditional practice. For any health concern, ask a doctor, and never delay care because of something you read here.',
      },
      askFirst: {
        title: 'When to ask a clinician first',
        body: 'Ask before you start if you are pregnant, take blood thinners, have a bleeding disorder or a history of blood clots, or have an unexplained lump. Also ask after facial surgery, cosmetic threads, laser or a peel.\n\nAfter botulinum toxin or filler, wait at least 2 weeks and ask the person who gave the injection.',
      },
      skip: {
        title: 'When to skip',
        body: 'Wait until broken skin, an infection, a rash, eczema or a burn has healed, and avoid active acne. Don’t use a tool if you take blood thinners or have rosacea, a bleeding disorder or a history of blood clots. During a rosacea flare, don’t massage at all.\n\nSkip the eye area if you have an eye infection or glaucoma, or had eye surgery recently.',
      },
      pressure: {
        title: 'Keep it gentle',
        body: 'Use light pressure and facial oil. Near the eyes, stay on the bone. Never press on the eyeball, or on the front or side of the neck.',
      },
      stop: {
        title: 'When to stop',
        body: 'Stop if you notice pain, dizziness, nausea, numbness, bruising, swelling or redness that lasts.\n\nGet urgent care for a change in vision, a drooping face, slurred speech or a sudden, severe headache.',
      },
      accuracy: {
        title: 'Marks on your face are estimates',
        body: 'Paths and points are estimated from the camera image. Light, angle and your hands can shift them. Check them against the written location and what you feel.',
      },
    },
  },
  privacy: {
    title: 'Privacy policy',
    summary:
      'Your face and your history stay on your phone. There is no account and no advertising.',
    sections: {
      camera: {
        title: 'Camera and face data',
        body: 'The front camera is on only during a guided session or while you find an acupoint on your face. Your phone locates your eyes, brows, nose, lips and jaw in each image so that Jadeline can draw on them.\n\nImages and face positions are held in memory only while the camera is in use. They are never saved, uploaded, shared or used to identify you. You can turn off camera access in your phone’s settings.',
      },
      localData: {
        title: 'What stays on your phone',
        body: 'Your session history, feelings, notes, favorites, settings and a copy of your purchase status are stored on this phone. We cannot see them. They are left out of your phone’s automatic cloud backup, so export a backup file before you change phones.',
      },
      purchases: {
        title: 'What our server receives',
        body: 'Apple or Google handles your payment, and we never see your card. If you have a purchase, Jadeline sends the store’s proof of it to our server each time it checks your access, such as when you open the app. On iPhone, once you use Restore purchases, it also sends Apple’s proof that you downloaded the app. A proof holds identifiers issued by the store and details such as the product, dates, price and store region. It does not contain your name or email address.\n\nThe server checks Google Play proofs with Google. It sees your IP address and holds it briefly in memory to limit excessive requests.',
      },
      serverData: {
        title: 'What our server keeps',
        body: 'For a Google Play purchase, it keeps a one-way fingerprint (hash) of the proof with Google’s latest answer, such as the product, order number, status and expiry date. App Store proofs are checked and not kept.\n\nIf you have access retained from an earlier version, it keeps the store’s transaction or order number and what that access includes.',
      },
      diagnostics: {
        title: 'Face detection on Android',
        body: 'On Android, faces are detected on the phone by Google’s ML Kit. It sends no images or face positions to Google. It does send Google diagnostic and usage data: phone model and system version, app name and version, a device or installation identifier, image format and size, processing speed, events and error codes. It may also contact Google for fixes.\n\nOn iPhone, faces are detected on the phone by Apple’s built-in Vision framework, and ML Kit is not included.',
      },
      speech: {
        title: 'Voice cues and reminders',
        body: 'Instructions are read aloud by your phone’s speech service. Some voices work online, in which case their provider receives the instruction text. Jadeline never uses the microphone.\n\nReminders are scheduled on your phone and involve no server.',
      },
      backup: {
        title: 'Backup files',
        body: 'A backup file holds your session history, feelings, notes and favorites. It is made only when you ask, and goes only where you send it. It is not encrypted, so keep it somewhere private.\n\nA copy of each file you export or import stays in the app’s private cache until your phone clears it.',
      },
      choices: {
        title: 'Deleting your data',
        body: 'Delete any session in your history, or remove the app to delete everything it stores on this phone. For a question, or to have purchase records deleted from our server, use the support contact on Jadeline’s App Store or Google Play page.',
      },
    },
  },
  terms: {
    title: 'Terms of use',
    summary:
      'By using Jadeline you agree to these terms and to those of the store you got it from.',
    sections: {
      license: {
        title: 'Using Jadeline',
        body: 'You may use Jadeline for your own self-care. Please do not copy, resell or republish its routines, text or images. Read the medical disclaimer before you start.',
      },
      plans: {
        title: 'Free and paid features',
        body: 'Routine previews, every acupoint in Explore, the first 3 map cards and up to 3 favorites are free. So is finding those 3 map points on your own face.\n\nMonthly and yearly subscriptions include the same features while they are active: face-tracked guidance and the full acupoint map. They do not raise the favorites limit. Guidance needs a phone that supports face tracking, and camera permission.',
      },
      renewal: {
        title: 'Payment and renewal',
        body: 'Your App Store or Google Play account is charged the price shown when you confirm. The subscription renews automatically every month or year until you cancel. The store tells you about a price change before it applies.',
      },
      cancellation: {
        title: 'Cancellation and refunds',
        body: 'Cancel in your store’s subscription settings, or with Manage in Profile, at least 24 hours before the next renewal. You keep access until the end of the period you paid for. Removing the app does not cancel a subscription.\n\nRefunds follow the store’s rules, and a refunded purchase no longer gives access.',
      },
      earlierPurchases: {
        title: 'Lifetime Plus and retained access',
        body: 'Lifetime Plus is no longer sold. If you own it, you keep the full acupoint map and unlimited favorites; it does not include guided routines. Access retained from an earlier version is honored as recorded.',
      },
      restoring: {
        title: 'Restoring and offline use',
        body: 'A purchase belongs to the store account that made it, and does not move between iPhone and Android. Paid features work offline for up to 7 days, within the period you paid for. After that, connect once to confirm your purchase.',
      },
      liability: {
        title: 'No guarantee',
        body: 'Jadeline is provided as is, with no promise of a particular result or of uninterrupted service. Nothing in these terms limits rights that consumer law gives you.',
      },
      contact: {
        title: 'Changes and contact',
        body: 'These terms may change with an app update, and the current version is always here. For help, use the support contact on Jadeline’s App Store or Google Play page.',
      },
    },
  },
};

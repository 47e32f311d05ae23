export const subscription = {
  productName: 'Jadeline Guided',
  headlines: {
    guided: 'See every stroke on your own\u00A0face',
    fullMap: 'Find every acupoint on your own\u00A0face',
  },
  benefits: {
    guided: 'Face-tracked guidance for all\u00A0%{routineCount}\u00A0routines',
    fullMap: 'The full map of %{acupointCount} acupoints',
  },
  plans: {
    yearly: {
      title: 'Yearly',
      billing: 'Renews every year',
      subscribe: 'Subscribe for %{price} a year',
    },
    monthly: {
      title: 'Monthly',
      billing: 'Renews every month',
      subscribe: 'Subscribe for %{price} a month',
    },
  },
  renewalTerms:
    'Both plans include the same features and renew automatically until you cancel. They don’t raise the limit of %{favoriteLimit} favorites. Lifetime Plus is no longer sold; earlier purchases stay yours.',
  restore: 'Restore purchases',
  terms: 'Terms',
  privacy: 'Privacy',
  tryTracking: 'Try face tracking free on Yintang',
  lifetimeNote: {
    title: 'You already have the full map',
    message: 'Subscribing adds only the guided routines.',
  },
  unsupportedWarning: {
    title: 'This phone can’t track faces',
    message: 'Guided routines won’t run on it, even with a subscription. The acupoint map works.',
  },
  loadingPrices: 'Loading prices…',
  slowStore: 'This is taking longer than usual.',
  progress: {
    purchase: 'Waiting for the store…',
    restore: 'Looking for your purchases…',
    confirm: 'Confirming your purchase…',
  },
  outcomes: {
    unavailable: {
      title: 'Store unavailable, try again',
      message: 'Check your connection and that you’re signed in to the store.',
    },
    declined: {
      title: 'Payment declined',
      message: 'Check the payment method in your store account, then try again.',
    },
    pending: {
      title: 'Waiting for approval',
      message:
        'Your subscription starts as soon as the payment is approved. You don’t need to wait here.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message:
        'Use the store account that made the purchase. Purchases don’t move between iPhone and Android.',
    },
    purchased: {
      title: 'You’re subscribed',
      message: 'Thank you. Every routine and acupoint is ready for you.',
    },
    restored: {
      title: 'Purchases restored',
      message: 'Everything on your store account is on this phone.',
    },
    entitled: { title: 'You’re all set', message: 'Your access is active on this phone.' },
  },
  confirmation: {
    title: 'Confirm your purchase',
    message:
      'Connect to the internet once so we can check it with the store. You won’t be charged for this.',
  },
  status: {
    sources: {
      yearly: 'Guided · Yearly',
      monthly: 'Guided · Monthly',
      lifetime: 'Lifetime Plus',
      retained: 'Retained access',
    },
    active: 'Active',
    activeUntil: 'Active until %{date}',
    benefits: {
      map: 'Full map',
      mapAndFavorites: 'Full map and unlimited favorites',
      guidedAndMap: 'Guided routines and full map',
      all: 'Guided routines, full map and unlimited favorites',
    },
    prompts: {
      free: { title: 'Free plan', detail: 'Previews, acupoint list', action: 'Subscribe' },
      upgrade: { title: 'Guided routines', detail: 'Subscription needed', action: 'Subscribe' },
      confirm: { title: 'Unconfirmed purchase', detail: 'Go online once', action: 'Confirm' },
    },
    manage: 'Manage',
    manageFailed: 'Couldn’t open the store. Open its app and choose Subscriptions.',
  },
};

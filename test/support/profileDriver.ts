import { renderApp, type RenderAppOptions } from '@test/renderApp';

import { openTab, pressButton } from './interactions';

/** Sets the fake clock to noon on Saturday 2027-01-09, device time. */
export function installFixedClock() {
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 12) });
}

/** Renders the app at the time of `installFixedClock`, and opens Profile. */
export async function renderProfile(options?: RenderAppOptions) {
  installFixedClock();
  const fakes = await renderApp(options);
  await openTab('Profile');
  return fakes;
}

export async function deleteOpenLog() {
  await pressButton('Delete session');
  await pressButton('Delete');
}

import { openTab } from './interactions';
import { renderApp, type RenderAppOptions } from './renderApp';

/** Renders the app at noon on Saturday 2027-01-09, device time, and opens Profile. */
export async function renderProfile(options?: RenderAppOptions) {
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 12) });
  const fakes = await renderApp(options);
  await openTab('Profile');
  return fakes;
}

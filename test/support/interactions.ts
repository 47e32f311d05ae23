import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

/** Advances the fake clock, and flushes the promises and renders that become due. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Presses each button before any promise of an earlier press settles. */
export async function pressConcurrently(names: (string | RegExp)[]) {
  const buttons = names.map((name) => screen.getByRole('button', { name }));
  for (const button of buttons) fireEvent.press(button);
  await advanceTime(0);
}

export function openTab(name: string) {
  return pressControl('tab', name);
}

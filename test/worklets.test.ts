import { useAnimatedProps, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { renderApp } from '@test/renderApp';
import { seedFavorites } from '@test/support/acupointDriver';
import { openTab, pressButton } from '@test/support/interactions';
import { renderSession } from '@test/support/sessionDriver';

jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual<Record<string, () => unknown>>('react-native-reanimated');
  return {
    ...reanimated,
    __esModule: true,
    useAnimatedProps: jest.fn(reanimated.useAnimatedProps),
    useAnimatedStyle: jest.fn(reanimated.useAnimatedStyle),
    useDerivedValue: jest.fn(reanimated.useDerivedValue),
  };
});

/** Babel stores the variables that a worklet captures in `__closure`. */
interface Worklet {
  name: string;
  __closure?: Record<string, unknown>;
}

/**
 * Returns the path to each plain function and uninitialized variable that `value` reaches. Calling
 * either crashes a phone's UI thread, while Jest and the browser run worklets as ordinary functions.
 */
function findInvalidCaptures(path: string, value: unknown): string[] {
  if (value === undefined) return [path];
  if (typeof value !== 'function') return [];
  const closure = (value as Worklet).__closure;
  if (!closure) return [path];
  return Object.entries(closure).flatMap(([name, capturedValue]) =>
    findInvalidCaptures(`${path} > ${name}`, capturedValue),
  );
}

function expectValidHookWorklets() {
  const callbacks = [useAnimatedProps, useAnimatedStyle, useDerivedValue].flatMap((hook) =>
    (hook as jest.Mock<unknown, [Worklet]>).mock.calls.map(([callback]) => callback),
  );
  const paths = callbacks.flatMap((callback) => findInvalidCaptures(callback.name, callback));

  expect(callbacks).not.toHaveLength(0);
  expect([...new Set(paths)]).toEqual([]);
}

beforeEach(() => jest.clearAllMocks());

it('reaches only worklets from the animations of a diagram, a session and a sheet', async () => {
  await renderSession();
  await pressButton('End session');

  expectValidHookWorklets();
});

it('reaches only worklets from the swipe animation of a favorite', async () => {
  await seedFavorites(['ST6']);
  await renderApp();
  await openTab('Favorites');

  expectValidHookWorklets();
});

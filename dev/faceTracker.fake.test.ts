import { getElement } from '@/face/arrayElement';
import { getDistance } from '@/face/point';

import { createFakeFaceTracker } from './faceTracker.fake';
import { getReplayLandmarks } from './headMovement';

const TARGET = { viewTag: 1, viewSize: { width: 390, height: 844 } };

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
});

afterEach(() => {
  jest.clearAllTimers();
});

it('reports landmarks within 4 pt of where the fake preview draws them', async () => {
  const tracker = createFakeFaceTracker();
  const errors: number[] = [];
  tracker.onFrame((landmarks) => {
    const expected = getReplayLandmarks(TARGET.viewSize, Date.now());
    errors.push(...landmarks.map((point, id) => getDistance(point, getElement(expected, id))));
  });

  await tracker.start(TARGET);
  jest.advanceTimersByTime(4000);

  expect(errors).not.toHaveLength(0);
  expect(Math.max(...errors)).toBeLessThan(4);
});

it('is silent for 4 s after every 12 s in dropout mode', async () => {
  const tracker = createFakeFaceTracker({ mode: 'dropout', frameIntervalMs: 1000 });
  const frameSeconds: number[] = [];
  tracker.onFrame(() => frameSeconds.push(Date.now() / 1000));

  await tracker.start(TARGET);
  jest.advanceTimersByTime(32_000);

  const seconds = Array.from({ length: 32 }, (_, index) => index + 1);
  const silentSeconds = seconds.filter((second) => !frameSeconds.includes(second));
  expect(silentSeconds).toEqual([12, 13, 14, 15, 28, 29, 30, 31]);
});

import { renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { getFacePath } from '@/content/facePaths';
import { ServicesContext } from '@/context/ServicesContext';
import type { FacePath } from '@/face/facePath';
import { FACE_LOST_TIMEOUT_MS } from '@/services/faceTracker';
import { createFakeFaceTracker } from '@dev/faceTracker.fake';
import { createFakeServices } from '@test/renderApp';
import { advanceTime } from '@test/support/interactions';

import { useTrackedAnchors } from './useTrackedAnchors';

const VIEW_SIZE = { width: 390, height: 844 };
const LEFT_STROKE: FacePath = { ...getFacePath('cheekbone'), side: 'left' };
const DISPLAY_FRAME_INTERVAL_MS = 17;

async function renderAnchors() {
  jest.useFakeTimers({ now: 0 });
  const faceTracker = createFakeFaceTracker({ frameIntervalMs: 100 });
  const services = { ...createFakeServices(), faceTracker };
  const { result, rerender } = renderHook(useTrackedAnchors, {
    initialProps: LEFT_STROKE,
    wrapper: ({ children }: { children: ReactNode }) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });
  await faceTracker.start({ viewTag: 1, viewSize: VIEW_SIZE });
  await advanceTime(300);
  return { faceTracker, setPath: rerender, getAnchors: () => result.current.get() };
}

afterEach(() => {
  jest.clearAllTimers();
});

it('shares only the points of a left path, on the left of the mirrored preview', async () => {
  const { getAnchors } = await renderAnchors();

  const points = getAnchors()?.pointsPerSide.flat() ?? [];

  expect(points).toHaveLength(LEFT_STROKE.landmarkIds.length);
  expect(Math.max(...points.map(({ x }) => x))).toBeLessThan(VIEW_SIZE.width / 2);
});

it('moves on every display frame between two tracker frames', async () => {
  const { getAnchors } = await renderAnchors();
  const positions = new Set<number | undefined>();

  for (let frameIndex = 0; frameIndex < 5; frameIndex++) {
    await advanceTime(DISPLAY_FRAME_INTERVAL_MS);
    positions.add(getAnchors()?.pointsPerSide[0]?.[0]?.x);
  }

  expect(positions.size).toBe(5);
});

it('holds the last position until the face is lost', async () => {
  const { faceTracker, getAnchors } = await renderAnchors();
  faceTracker.setFaceVisible(false);
  await advanceTime(200);
  const expectedAnchors = getAnchors();

  await advanceTime(FACE_LOST_TIMEOUT_MS - 300);

  expect(getAnchors()).not.toBeNull();
  expect(getAnchors()).toEqual(expectedAnchors);
});

it('returns null while the face is lost', async () => {
  const { faceTracker, getAnchors } = await renderAnchors();

  faceTracker.setFaceVisible(false);
  await advanceTime(FACE_LOST_TIMEOUT_MS + 100);

  expect(getAnchors()).toBeNull();
});

it('anchors a new path to the last landmarks while the face is covered', async () => {
  const { faceTracker, setPath, getAnchors } = await renderAnchors();
  faceTracker.setFaceVisible(false);

  setPath(getFacePath('EX-HN3'));
  await advanceTime(100);

  expect(getAnchors()?.motionType).toBe('press');
});

it('returns null for a null path', async () => {
  const { setPath, getAnchors } = await renderAnchors();

  setPath(null);
  await advanceTime(200);

  expect(getAnchors()).toBeNull();
});

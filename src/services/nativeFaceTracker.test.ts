import { Platform } from 'react-native';

import { getElement } from '@/face/arrayElement';
import { CHIN_ID, LANDMARKS } from '@/face/landmarks';
import { getDistance, type Point } from '@/face/point';
import type { FaceTrackerFrame, FaceTrackerModule } from '@modules/face-tracker';
import { createRegions, ML_KIT_FACE, VISION_FACE } from '@test/support/detectorRegions';

import { FACE_LOST_TIMEOUT_MS } from './faceTracker';
import { createNativeFaceTracker } from './nativeFaceTracker';

const TARGET = { viewTag: 7, viewSize: { width: 400, height: 800 } };
const PLATFORM_FACE = Platform.OS === 'ios' ? VISION_FACE : ML_KIT_FACE;
// The chin of createFrame() is at (120, 292) in a 300 × 400 image.
const EXPECTED_CHIN = { x: 140, y: 584 };

function createFrame({ resolution = 1, chinOffset = 0 } = {}): FaceTrackerFrame {
  return {
    imageWidth: 300 * resolution,
    imageHeight: 400 * resolution,
    timestampMs: Date.now(),
    regions: createRegions(PLATFORM_FACE, ({ x, y }) => ({
      x: (120 + x) * resolution,
      y: (200 + y + (y > 91 ? chinOffset : 0)) * resolution,
    })),
  };
}

async function startTracker() {
  const nativeListeners = new Set<(frame: FaceTrackerFrame) => void>();
  const nativeModule = {
    isTrackingSupported: jest.fn(() => true),
    startTracking: jest.fn(() => Promise.resolve()),
    stopTracking: jest.fn(() => Promise.resolve()),
    addListener: (_eventName, listener) => {
      nativeListeners.add(listener);
      return { remove: () => nativeListeners.delete(listener) };
    },
  } satisfies FaceTrackerModule;
  const tracker = createNativeFaceTracker(nativeModule, Platform.OS);
  const onFrame = jest.fn<undefined, [readonly Point[]]>();
  const onLost = jest.fn();
  const unsubscribeFromFrames = tracker.onFrame(onFrame);
  tracker.onLost(onLost);
  await tracker.start(TARGET);

  return {
    tracker,
    nativeModule,
    onFrame,
    onLost,
    unsubscribeFromFrames,
    emitFrame: (frame = createFrame()) => nativeListeners.forEach((listener) => listener(frame)),
    getLandmark: (landmarkId: number) => getElement(onFrame.mock.lastCall?.[0] ?? [], landmarkId),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
});

describe('support', () => {
  it.each([true, false])('returns %s when the native module does', async (isSupported) => {
    const { tracker, nativeModule } = await startTracker();
    nativeModule.isTrackingSupported.mockReturnValue(isSupported);

    expect(tracker.supported()).toBe(isSupported);
  });

  it('is unsupported and rejects start without the native module', async () => {
    const tracker = createNativeFaceTracker(null, Platform.OS);

    expect(tracker.supported()).toBe(false);
    await expect(tracker.start(TARGET)).rejects.toThrow('FaceTracker is not linked');
  });
});

describe('frames', () => {
  it('maps an off-center face into view coordinates', async () => {
    const { emitFrame, getLandmark } = await startTracker();

    emitFrame();

    expect(getDistance(getLandmark(CHIN_ID), EXPECTED_CHIN)).toBeLessThan(2);
  });

  it('positions every left landmark to the left of its mirror landmark', async () => {
    const { emitFrame, getLandmark } = await startTracker();

    emitFrame();

    for (const { id, mirrorId } of LANDMARKS.filter(({ side }) => side === 'left')) {
      expect(getLandmark(id).x).toBeLessThan(getLandmark(mirrorId).x);
    }
  });

  it('keeps the view position when the image size changes between frames', async () => {
    const { emitFrame, getLandmark } = await startTracker();

    emitFrame();
    emitFrame(createFrame({ resolution: 3 }));

    expect(getDistance(getLandmark(CHIN_ID), EXPECTED_CHIN)).toBeLessThan(2);
  });

  it('does not call an unsubscribed listener', async () => {
    const { emitFrame, onFrame, unsubscribeFromFrames } = await startTracker();

    unsubscribeFromFrames();
    emitFrame();

    expect(onFrame).not.toHaveBeenCalled();
  });
});

describe('face-lost timeout', () => {
  it('expires FACE_LOST_TIMEOUT_MS after the last face', async () => {
    const { emitFrame, onLost } = await startTracker();
    jest.advanceTimersByTime(1500);
    emitFrame();

    jest.advanceTimersByTime(FACE_LOST_TIMEOUT_MS - 1);
    expect(onLost).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1);
    expect(onLost).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['no regions', { regions: {} }],
    ['an image width of 0', { imageWidth: 0 }],
    ['a NaN timestamp', { timestampMs: NaN }],
  ])('counts a frame with %s as no face', async (_description, overrides) => {
    const { emitFrame, onFrame, onLost } = await startTracker();

    jest.advanceTimersByTime(FACE_LOST_TIMEOUT_MS / 2);
    emitFrame({ ...createFrame(), ...overrides });
    jest.advanceTimersByTime(FACE_LOST_TIMEOUT_MS / 2);

    expect(onFrame).not.toHaveBeenCalled();
    expect(onLost).toHaveBeenCalledTimes(1);
  });

  it('reports each loss once', async () => {
    const { emitFrame, onLost } = await startTracker();

    jest.advanceTimersByTime(FACE_LOST_TIMEOUT_MS * 3);
    emitFrame();
    jest.advanceTimersByTime(FACE_LOST_TIMEOUT_MS * 3);

    expect(onLost).toHaveBeenCalledTimes(2);
  });

  it('restarts native tracking at every timeout, also after a rejected restart', async () => {
    const { nativeModule } = await startTracker();
    nativeModule.startTracking.mockRejectedValueOnce(new Error('Session interrupted'));

    await jest.advanceTimersByTimeAsync(FACE_LOST_TIMEOUT_MS * 2);

    expect(nativeModule.startTracking.mock.calls).toEqual([[7], [7], [7]]);
  });
});

describe('lifecycle', () => {
  it('replaces the target on a second start', async () => {
    const { tracker, nativeModule, emitFrame, onFrame } = await startTracker();

    await tracker.start({ ...TARGET, viewTag: 8 });
    emitFrame();
    jest.advanceTimersByTime(FACE_LOST_TIMEOUT_MS);

    expect(onFrame).toHaveBeenCalledTimes(1);
    expect(nativeModule.startTracking.mock.calls).toEqual([[7], [8], [8]]);
  });

  it('stops native tracking, the timeout and late frames on stop', async () => {
    const { tracker, nativeModule, emitFrame, onFrame, onLost } = await startTracker();

    await tracker.stop();
    emitFrame();
    jest.advanceTimersByTime(FACE_LOST_TIMEOUT_MS);

    expect(nativeModule.stopTracking).toHaveBeenCalledTimes(1);
    expect(onFrame).not.toHaveBeenCalled();
    expect(onLost).not.toHaveBeenCalled();
  });

  it('keeps the learned face shape across a loss and a restart', async () => {
    const { tracker, emitFrame, getLandmark } = await startTracker();
    emitFrame();
    jest.advanceTimersByTime(FACE_LOST_TIMEOUT_MS);
    await tracker.stop();
    await tracker.start(TARGET);

    emitFrame(createFrame({ chinOffset: 15 }));

    expect(getDistance(getLandmark(CHIN_ID), EXPECTED_CHIN)).toBeLessThan(2);
  });

  it('learns a new face shape after reset', async () => {
    const { tracker, emitFrame, getLandmark } = await startTracker();
    emitFrame();

    tracker.reset();
    emitFrame(createFrame({ chinOffset: 15 }));

    expect(getLandmark(CHIN_ID).y).toBeGreaterThan(EXPECTED_CHIN.y + 20);
  });
});

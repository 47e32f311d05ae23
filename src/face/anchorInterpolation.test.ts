import { createAnchorTransition, interpolateAnchors } from './anchorInterpolation';
import type { OverlayAnchors } from './overlayAnchors';

function createAnchors(x: number, pixelsPerMm = 2): OverlayAnchors {
  return {
    motionType: 'press',
    pixelsPerMm,
    pointsPerSide: [[{ x, y: 5 }], [{ x: x + 50, y: 5 }]],
  };
}

describe('interpolateAnchors', () => {
  it('interpolates the scale and the points of each side', () => {
    const anchors = interpolateAnchors(createAnchors(0, 2), createAnchors(40, 4), 0.25);

    expect(anchors).toEqual(createAnchors(10, 2.5));
  });
});

describe('createAnchorTransition', () => {
  const createFrame = (x: number, timestampMs: number) => ({
    anchors: createAnchors(x),
    timestampMs,
  });
  const firstTransition = createAnchorTransition(createFrame(100, 0));
  const secondTransition = createAnchorTransition(createFrame(120, 60), firstTransition);

  it('jumps to the first frame', () => {
    expect(firstTransition).toMatchObject({ from: createAnchors(100), to: createAnchors(100) });
  });

  it('moves over one interval to the position half an interval ahead of the frame', () => {
    expect(secondTransition).toMatchObject({
      from: createAnchors(100),
      to: createAnchors(130),
      durationMs: 60,
    });
  });

  it.each([
    ['an early', 90, 115],
    ['a late', 150, 130],
  ])('starts at the displayed position for %s frame', (_description, timestampMs, expectedX) => {
    const { from } = createAnchorTransition(createFrame(140, timestampMs), secondTransition);

    expect(from).toEqual(createAnchors(expectedX));
  });

  it('jumps without extrapolation after a 1 s gap', () => {
    const transition = createAnchorTransition(createFrame(300, 1060), secondTransition);

    expect(transition).toMatchObject({ from: createAnchors(300), to: createAnchors(300) });
  });
});

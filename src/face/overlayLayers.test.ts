import type { OverlayAnchors } from './overlayAnchors';
import { getMotionLayers, getShapeLayers, getStillLayers, sampleAnchors } from './overlayLayers';
import { formatCircle, formatDot } from './svgPath';

const ORIGIN = { x: 0, y: 0 };
const STROKE: OverlayAnchors = {
  motionType: 'stroke',
  pointsPerSide: [[ORIGIN, { x: 120, y: 0 }]],
  pixelsPerMm: 1,
};
const PRESS: OverlayAnchors = { motionType: 'press', pointsPerSide: [[ORIGIN]], pixelsPerMm: 1 };

describe('a stroke', () => {
  it.each([
    [0, 0],
    [0.25, 40],
    [0.5, 80],
    [0.75, 120],
    [0.9, 120],
  ])('at repProgress %d has its marker at x = %d', (repProgress, expectedX) => {
    const { marker } = getMotionLayers(sampleAnchors(STROKE), repProgress);

    expect(marker?.d).toBe(formatDot({ x: expectedX, y: 0 }));
  });

  it.each([
    [0.75, 1],
    [0.875, 0.5],
    [1, 0],
  ])('at repProgress %d has marker opacity %d', (repProgress, expectedOpacity) => {
    expect(getMotionLayers(sampleAnchors(STROKE), repProgress).marker?.strokeOpacity).toBe(
      expectedOpacity,
    );
  });

  it('has an arrowhead that points in the direction of travel', () => {
    expect(getShapeLayers(sampleAnchors(STROKE)).arrowhead?.d).toBe('M115 4.2L120 0L115 -4.2');
  });

  it('scales its band with pixelsPerMm', () => {
    const widths = [1, 2].map(
      (pixelsPerMm) => getShapeLayers(sampleAnchors({ ...STROKE, pixelsPerMm })).band?.strokeWidth,
    );

    expect(widths).toEqual([9, 18]);
  });

  it('has no marker in a still picture', () => {
    expect(getStillLayers(STROKE).marker).toBeUndefined();
  });

  it('has only finite coordinates when its points coincide', () => {
    const layers = getStillLayers({ ...STROKE, pointsPerSide: [[ORIGIN, ORIGIN]] });

    expect(JSON.stringify(layers)).not.toMatch(/NaN|Infinity/);
  });
});

describe('a circle', () => {
  it('moves its marker for the whole rep', () => {
    const { marker } = getMotionLayers(sampleAnchors({ ...STROKE, motionType: 'circle' }), 0.9);

    expect(marker).toMatchObject({ d: formatDot({ x: 108, y: 0 }), strokeOpacity: 1 });
  });
});

describe('a press', () => {
  it.each([
    [0, 12],
    [2 / 3, 7],
    [1, 12],
  ])('at repProgress %d has a ring of radius %d mm', (repProgress, expectedRadius) => {
    expect(getMotionLayers(sampleAnchors(PRESS), repProgress).trail?.d).toBe(
      formatCircle(ORIGIN, expectedRadius),
    );
  });
});

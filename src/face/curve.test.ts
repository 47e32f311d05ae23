import { getElement } from './arrayElement';
import { getCurvePoint, sampleCurve, truncateCurve } from './curve';
import { getDistance } from './point';

const CONTROL_POINTS = [
  { x: 0, y: 0 },
  { x: 20, y: 5 },
  { x: 120, y: 60 },
];
const LINE = [
  { x: 0, y: 0 },
  { x: 10, y: 0 },
  { x: 20, y: 0 },
];

describe('sampleCurve', () => {
  it('starts and ends on the outer control points', () => {
    const curve = sampleCurve(CONTROL_POINTS);

    expect([curve[0], curve.at(-1)]).toEqual([CONTROL_POINTS[0], CONTROL_POINTS[2]]);
  });

  it('spaces samples evenly when the control points are uneven', () => {
    const curve = sampleCurve(CONTROL_POINTS);
    const intervals = curve
      .slice(1)
      .map((point, index) => getDistance(getElement(curve, index), point));

    expect(Math.max(...intervals) / Math.min(...intervals)).toBeLessThan(1.01);
  });

  it('returns finite points for coincident control points', () => {
    const point = { x: 3, y: 4 };

    expect(sampleCurve([point, point])).toEqual([point, point]);
  });
});

describe('getCurvePoint', () => {
  it.each([
    [0, 0],
    [0.75, 15],
    [1, 20],
  ])('maps fraction %d to x = %d', (fraction, expectedX) => {
    expect(getCurvePoint(LINE, fraction)).toEqual({ x: expectedX, y: 0 });
  });
});

describe('truncateCurve', () => {
  it('ends on the interpolated point', () => {
    expect(truncateCurve(LINE, 0.75).map(({ x }) => x)).toEqual([0, 10, 15]);
  });
});

import { getFacePath } from '@/content/facePaths';

import { getElement } from './arrayElement';
import type { FacePath } from './facePath';
import { LANDMARKS } from './landmarks';
import { getOverlayAnchors } from './overlayAnchors';

function getColumnsPerSide(path: FacePath) {
  return getOverlayAnchors(path, LANDMARKS).pointsPerSide.map((points) => points.map(({ x }) => x));
}

describe('getOverlayAnchors', () => {
  it('positions a left path on the left of the mirrored view', () => {
    expect(Math.max(...getColumnsPerSide(getFacePath('cheekbone.left')).flat())).toBeLessThan(0);
  });

  it('positions a right path on the right of the mirrored view', () => {
    expect(Math.min(...getColumnsPerSide(getFacePath('cheekbone.right')).flat())).toBeGreaterThan(
      0,
    );
  });

  it('returns both sides of a bilateral point', () => {
    expect(getColumnsPerSide(getFacePath('LI20'))).toEqual([[-26.3], [26.3]]);
  });

  it('returns a midline point once', () => {
    expect(getColumnsPerSide(getFacePath('EX-HN3'))).toEqual([[0]]);
  });

  it('reverses the points of a reverse stroke', () => {
    const path = getFacePath('brow.left');

    expect(getColumnsPerSide({ ...path, direction: 'reverse' }).flat()).toEqual(
      getColumnsPerSide(path).flat().reverse(),
    );
  });

  it('starts a forward circle outward on each side', () => {
    const directions = getColumnsPerSide(getFacePath('templeCircles')).map((columns) =>
      Math.sign(getElement(columns, 1) - getElement(columns, 0)),
    );

    expect(directions).toEqual([-1, 1]);
  });

  it('derives pixelsPerMm from the size of the face', () => {
    const landmarks = LANDMARKS.map(({ x, y }) => ({ x: 3 * x, y: 3 * y }));

    expect(getOverlayAnchors(getFacePath('brow'), landmarks).pixelsPerMm).toBeCloseTo(3);
  });
});

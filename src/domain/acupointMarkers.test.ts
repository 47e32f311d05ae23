import { getElement } from '@/face/arrayElement';
import { getDiagramFrame } from '@/face/diagram';

import { findNearestAcupoint, getAcupointMarkers, MAP_CROP } from './acupointMarkers';

const markers = getAcupointMarkers(getDiagramFrame(MAP_CROP, { width: 350, height: 440 }));

describe('getAcupointMarkers', () => {
  it('returns 2 markers for each of 27 bilateral points and 1 for each of 6 midline points', () => {
    expect(markers).toHaveLength(60);
  });
});

describe('findNearestAcupoint', () => {
  it('finds every point at each of its markers', () => {
    expect(markers.map((marker) => findNearestAcupoint(markers, marker)?.id)).toEqual(
      markers.map(({ acupoint }) => acupoint.id),
    );
  });

  it('finds a point from a position near its marker', () => {
    const { x, y } = getElement(markers, 0);

    expect(findNearestAcupoint(markers, { x, y: y - 25 })?.id).toBe('EX-HN3');
  });

  it('returns undefined far from every marker', () => {
    expect(findNearestAcupoint(markers, { x: 0, y: 0 })).toBeUndefined();
  });
});

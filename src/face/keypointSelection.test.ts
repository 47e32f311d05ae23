import { createRegions, ML_KIT_FACE, VISION_FACE } from '@test/support/detectorRegions';

import { ML_KIT_LAYOUT, VISION_LAYOUT } from './detectorLayouts';
import { KEYPOINTS } from './faceTemplate';
import { selectKeypoints } from './keypointSelection';
import { transformOffset } from './offset';
import { getDistance, type Point } from './point';

const KEYPOINT_IDS = KEYPOINTS.map(({ id }) => id);

function getNearestKeypointId(point: Point): number {
  const distances = KEYPOINTS.map((keypoint) => getDistance(keypoint, point));
  return distances.indexOf(Math.min(...distances));
}

function createRotation(degrees: number) {
  return (point: Point) => transformOffset(point, 1, (degrees * Math.PI) / 180);
}

describe.each([
  { detector: 'Vision', layout: VISION_LAYOUT, face: VISION_FACE, regionName: 'nose' as const },
  { detector: 'ML Kit', layout: ML_KIT_LAYOUT, face: ML_KIT_FACE, regionName: 'FACE' as const },
])('selectKeypoints for $detector', ({ layout, face, regionName }) => {
  const regions = createRegions(face);
  const coordinates = regions[regionName] ?? [];

  it('returns each keypoint at the index of its landmark ID', () => {
    expect(selectKeypoints(regions, layout)?.map(getNearestKeypointId)).toEqual(KEYPOINT_IDS);
  });

  it('assigns sides by position when the regions named left are on the right', () => {
    const flippedRegions = createRegions(face, ({ x, y }) => ({ x: -x, y }));

    const keypoints = selectKeypoints(flippedRegions, layout);

    expect(keypoints?.map(getNearestKeypointId)).toEqual(KEYPOINT_IDS);
  });

  it.each([-45, 45])('accepts a roll of %d degrees', (degrees) => {
    const keypoints = selectKeypoints(createRegions(face, createRotation(degrees)), layout);

    const uprightKeypoints = keypoints?.map(createRotation(-degrees));
    expect(uprightKeypoints?.map(getNearestKeypointId)).toEqual(KEYPOINT_IDS);
  });

  it.each([-90, 90, 180])('returns null for a roll of %d degrees', (degrees) => {
    expect(selectKeypoints(createRegions(face, createRotation(degrees)), layout)).toBeNull();
  });

  it.each([
    ['no regions', {}],
    ['a missing region', { ...regions, [regionName]: undefined }],
    ['an unexpected point count', { ...regions, [regionName]: coordinates.slice(2) }],
    ['NaN', { ...regions, [regionName]: [NaN, ...coordinates.slice(1)] }],
    ['Infinity', { ...regions, [regionName]: [Infinity, ...coordinates.slice(1)] }],
    ['coincident points', createRegions(face, () => ({ x: 5, y: 5 }))],
  ])('returns null for %s', (_description, invalidRegions) => {
    expect(selectKeypoints(invalidRegions, layout)).toBeNull();
  });
});

it('selects the same ML Kit keypoints when the nose contours are reversed', () => {
  const reversedRegions = createRegions({
    ...ML_KIT_FACE,
    NOSE_BRIDGE: [...ML_KIT_FACE.NOSE_BRIDGE].reverse(),
    NOSE_BOTTOM: [...ML_KIT_FACE.NOSE_BOTTOM].reverse(),
  });

  const keypoints = selectKeypoints(reversedRegions, ML_KIT_LAYOUT);

  expect(keypoints?.map(getNearestKeypointId)).toEqual(KEYPOINT_IDS);
});

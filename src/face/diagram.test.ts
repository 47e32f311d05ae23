import { ACUPOINT_IDS } from '@/content/acupointIds';
import { getFacePath } from '@/content/facePaths';

import { getElement } from './arrayElement';
import { getDiagramFrame, getPathCrop } from './diagram';
import { getLandmark } from './landmarks';

describe('getDiagramFrame', () => {
  it('fits the crop to the view height and centers the image', () => {
    const frame = getDiagramFrame({ top: 0.25, bottom: 0.75 }, { width: 100, height: 180 });

    expect(frame).toEqual({ x: -100, y: -90, width: 300, height: 360 });
  });
});

describe('getPathCrop', () => {
  it('contains the point of every acupoint path', () => {
    const croppedOutIds = ACUPOINT_IDS.filter((acupointId) => {
      const path = getFacePath(acupointId);
      const { diagramY } = getLandmark(getElement(path.landmarkIds, 0));
      const { top, bottom } = getPathCrop(path, 0.3);
      return diagramY <= top || diagramY >= bottom;
    });

    expect(croppedOutIds).toEqual([]);
  });
});

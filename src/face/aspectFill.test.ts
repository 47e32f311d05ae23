import { applyAspectFill } from './aspectFill';

const IMAGE_SIZE = { width: 300, height: 400 };
const OFF_CENTER_POINT = { x: 75, y: 100 };

describe('applyAspectFill', () => {
  it('crops the sides of a 3:4 image in a taller view', () => {
    const points = applyAspectFill([OFF_CENTER_POINT], IMAGE_SIZE, { width: 400, height: 800 });

    expect(points).toEqual([{ x: 50, y: 200 }]);
  });

  it('crops the top and bottom of a 3:4 image in a square view', () => {
    const points = applyAspectFill([OFF_CENTER_POINT], IMAGE_SIZE, { width: 600, height: 600 });

    expect(points).toEqual([{ x: 150, y: 100 }]);
  });
});

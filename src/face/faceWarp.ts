import { getElement } from './arrayElement';
import type { FaceFit } from './faceFit';
import { KEYPOINTS, TEMPLATE_POSITIONS } from './faceTemplate';
import { projectPosition } from './headPose';
import { type Matrix, solveLinearSystem, transposeMatrix } from './matrix';
import { transformOffset } from './offset';
import { interpolatePoint, type Point } from './point';
import type { Vector3 } from './vector3';

/** In interocular distances. */
const KERNEL_LENGTH_SCALE = 2;
const RIDGE_PENALTY = 0.05;
const ZERO_OFFSET: Point = { x: 0, y: 0 };

let cachedWarpWeights: Matrix | undefined;

function evaluateKernel(a: Vector3, b: Vector3): number {
  return Math.exp(-Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z) / KERNEL_LENGTH_SCALE);
}

/** Returns radial basis weights with one row per landmark and one column per keypoint. */
function computeWarpWeights(): Matrix {
  const centers = TEMPLATE_POSITIONS.slice(0, KEYPOINTS.length);
  const centerKernels = centers.map((center) =>
    centers.map((other) => evaluateKernel(center, other) + (center === other ? RIDGE_PENALTY : 0)),
  );
  const landmarkKernels = centers.map((center) =>
    TEMPLATE_POSITIONS.map((position) => evaluateKernel(center, position)),
  );
  return transposeMatrix(solveLinearSystem(centerKernels, landmarkKernels));
}

function addWeightedOffsets(
  point: Point,
  offsets: readonly Point[],
  weights: readonly number[],
): Point {
  let { x, y } = point;
  // The body runs 3,990 times per frame, so it contains no function call.
  for (let index = 0; index < offsets.length; index++) {
    const offset = offsets[index] ?? ZERO_OFFSET;
    const weight = weights[index] ?? 0;
    x += offset.x * weight;
    y += offset.y * weight;
  }
  return { x, y };
}

/** Projects every template landmark and displaces it like its neighboring keypoints. */
export function warpTemplate({ pose, keypointFits }: FaceFit): Point[] {
  // An outlier contributes its baseline instead of its observed residual.
  const keypointOffsets = keypointFits.map(({ baseline, residual, weight }) =>
    transformOffset(interpolatePoint(baseline, residual, weight), pose.scale, pose.rollRadians),
  );
  cachedWarpWeights ??= computeWarpWeights();
  return cachedWarpWeights.map((weights, landmarkId) => {
    const projectedPoint = projectPosition(pose, getElement(TEMPLATE_POSITIONS, landmarkId));
    return addWeightedOffsets(projectedPoint, keypointOffsets, weights);
  });
}

import type { Point } from './point';
import {
  addScaledVector,
  getDotProduct,
  scaleVector,
  solve3By3System,
  type Vector3,
  ZERO_VECTOR,
} from './vector3';

/** The rows of a 2 × 3 matrix from template space to image space. */
interface Projection {
  readonly rowX: Vector3;
  readonly rowY: Vector3;
}

/** A scaled orthographic camera. */
export interface HeadPose extends Projection {
  readonly translation: Point;
  /** Pixels per interocular distance. */
  readonly scale: number;
  readonly rollRadians: number;
}

export interface Correspondence {
  readonly templatePosition: Vector3;
  readonly imagePoint: Point;
  readonly weight: number;
}

interface Centroids {
  readonly template: Vector3;
  readonly image: Point;
}

function getWeightedCentroids(correspondences: readonly Correspondence[]): Centroids {
  const totalWeight = correspondences.reduce((sum, { weight }) => sum + weight, 0);
  let template = ZERO_VECTOR;
  const image = { x: 0, y: 0 };
  for (const { templatePosition, imagePoint, weight } of correspondences) {
    const fraction = weight / totalWeight;
    template = addScaledVector(template, templatePosition, fraction);
    image.x += imagePoint.x * fraction;
    image.y += imagePoint.y * fraction;
  }
  return { template, image };
}

/** Solves the normal equations of the weighted least-squares fit between the centered points. */
function fitAffineProjection(
  correspondences: readonly Correspondence[],
  centroids: Centroids,
): Projection {
  const covariance: [Vector3, Vector3, Vector3] = [ZERO_VECTOR, ZERO_VECTOR, ZERO_VECTOR];
  let constantsX = ZERO_VECTOR;
  let constantsY = ZERO_VECTOR;
  for (const { templatePosition, imagePoint, weight } of correspondences) {
    const centered = addScaledVector(templatePosition, centroids.template, -1);
    covariance[0] = addScaledVector(covariance[0], centered, weight * centered.x);
    covariance[1] = addScaledVector(covariance[1], centered, weight * centered.y);
    covariance[2] = addScaledVector(covariance[2], centered, weight * centered.z);
    constantsX = addScaledVector(constantsX, centered, weight * (imagePoint.x - centroids.image.x));
    constantsY = addScaledVector(constantsY, centered, weight * (imagePoint.y - centroids.image.y));
  }
  return {
    rowX: solve3By3System(covariance, constantsX),
    rowY: solve3By3System(covariance, constantsY),
  };
}

/**
 * Returns the rotation of the polar decomposition of A, times the mean singular value. With
 * G = A × Aᵀ and d = √det(G), the closed form is adj(G + d × I) × A / 2d.
 */
function getNearestScaledRotation({ rowX, rowY }: Projection): Projection {
  const gramXX = getDotProduct(rowX, rowX);
  const gramXY = getDotProduct(rowX, rowY);
  const gramYY = getDotProduct(rowY, rowY);
  const divisor = 2 * Math.sqrt(gramXX * gramYY - gramXY ** 2);
  return {
    rowX: addScaledVector(scaleVector(rowX, gramYY / divisor + 0.5), rowY, -gramXY / divisor),
    rowY: addScaledVector(scaleVector(rowY, gramXX / divisor + 0.5), rowX, -gramXY / divisor),
  };
}

/** Fits a pose by weighted least squares. Degenerate points give non-finite values. */
export function fitHeadPose(correspondences: readonly Correspondence[]): HeadPose {
  const centroids = getWeightedCentroids(correspondences);
  const { rowX, rowY } = getNearestScaledRotation(fitAffineProjection(correspondences, centroids));
  return {
    rowX,
    rowY,
    translation: {
      x: centroids.image.x - getDotProduct(rowX, centroids.template),
      y: centroids.image.y - getDotProduct(rowY, centroids.template),
    },
    scale: Math.sqrt(getDotProduct(rowX, rowX)),
    rollRadians: Math.atan2(rowY.x, rowX.x),
  };
}

export function projectPosition(pose: HeadPose, templatePosition: Vector3): Point {
  return {
    x: getDotProduct(pose.rowX, templatePosition) + pose.translation.x,
    y: getDotProduct(pose.rowY, templatePosition) + pose.translation.y,
  };
}

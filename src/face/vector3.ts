export interface Vector3 {
  readonly x: number;
  readonly y: number;
  readonly z: number;
}

export const ZERO_VECTOR: Vector3 = { x: 0, y: 0, z: 0 };

/** Returns `base + factor × vector`. */
export function addScaledVector(base: Vector3, vector: Vector3, factor: number): Vector3 {
  return {
    x: base.x + vector.x * factor,
    y: base.y + vector.y * factor,
    z: base.z + vector.z * factor,
  };
}

export function scaleVector(vector: Vector3, factor: number): Vector3 {
  return addScaledVector(ZERO_VECTOR, vector, factor);
}

export function getDotProduct(a: Vector3, b: Vector3): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

function getCrossProduct(a: Vector3, b: Vector3): Vector3 {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

/** Solves `rows × solution = constants` by Cramer's rule. Singular `rows` give non-finite values. */
export function solve3By3System(
  [rowX, rowY, rowZ]: readonly [Vector3, Vector3, Vector3],
  constants: Vector3,
): Vector3 {
  const cofactorsX = getCrossProduct(rowY, rowZ);
  let numerator = scaleVector(cofactorsX, constants.x);
  numerator = addScaledVector(numerator, getCrossProduct(rowZ, rowX), constants.y);
  numerator = addScaledVector(numerator, getCrossProduct(rowX, rowY), constants.z);
  return scaleVector(numerator, 1 / getDotProduct(rowX, cofactorsX));
}

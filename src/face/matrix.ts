import { getElement } from './arrayElement';

export type Matrix = readonly (readonly number[])[];

/**
 * Solves `coefficients × solution = constants` by Gauss-Jordan elimination. `coefficients` must be
 * symmetric positive definite, which makes pivoting unnecessary.
 */
export function solveLinearSystem(coefficients: Matrix, constants: Matrix): Matrix {
  let rows = coefficients.map((row, rowIndex) => [...row, ...getElement(constants, rowIndex)]);
  for (let pivotIndex = 0; pivotIndex < rows.length; pivotIndex++) {
    const pivotRow = getElement(rows, pivotIndex);
    const pivot = getElement(pivotRow, pivotIndex);
    rows = rows.map((row) => {
      if (row === pivotRow) return row.map((value) => value / pivot);
      const factor = getElement(row, pivotIndex) / pivot;
      return row.map((value, columnIndex) => value - factor * getElement(pivotRow, columnIndex));
    });
  }
  return rows.map((row) => row.slice(coefficients.length));
}

export function transposeMatrix(matrix: Matrix): Matrix {
  return getElement(matrix, 0).map((_, columnIndex) =>
    matrix.map((row) => getElement(row, columnIndex)),
  );
}

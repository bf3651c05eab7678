// Training multiplies matrices with the system's BLAS.
import koffi from 'koffi';

const CBLAS = { rowMajor: 101, noTranspose: 111, transpose: 112 };

const blas = koffi.load('libblas.so.3');
const sscal = blas.func('void cblas_sscal(int n, float alpha, float *x, int incx)');
const saxpy = blas.func(
  'void cblas_saxpy(int n, float alpha, const float *x, int incx, float *y, int incy)',
);
const sgemm = blas.func(`void cblas_sgemm(
  int layout, int transposeA, int transposeB, int m, int n, int k, float alpha,
  const float *a, int lda, const float *b, int ldb, float beta, float *c, int ldc)`);

export interface Matrix {
  rowCount: number;
  columnCount: number;
  /** Indexed [row][column], or [column][row] if `isTransposed`. */
  values: Float32Array;
  isTransposed?: boolean;
}

export function createMatrix(rowCount: number, columnCount: number): Matrix {
  return { rowCount, columnCount, values: new Float32Array(rowCount * columnCount) };
}

export function wrapMatrix(values: Float32Array, columnCount: number): Matrix {
  return { rowCount: values.length / columnCount, columnCount, values };
}

/** The result shares its values with `matrix`. */
export function transpose({ rowCount, columnCount, values, isTransposed }: Matrix): Matrix {
  return { rowCount: columnCount, columnCount: rowCount, values, isTransposed: !isTransposed };
}

/** The result shares its values with `matrix`, which must not be transposed. */
export function sliceRows({ columnCount, values }: Matrix, startRow: number, rowCount: number) {
  const start = startRow * columnCount;
  return wrapMatrix(values.subarray(start, start + rowCount * columnCount), columnCount);
}

/** Adds `scale * left * right` to `target`, which must not be transposed. */
export function addProduct(target: Matrix, left: Matrix, right: Matrix, scale = 1): Matrix {
  const getLayout = ({ isTransposed }: Matrix) =>
    isTransposed ? CBLAS.transpose : CBLAS.noTranspose;
  const getStride = (matrix: Matrix) =>
    matrix.isTransposed ? matrix.rowCount : matrix.columnCount;
  sgemm(
    ...[CBLAS.rowMajor, getLayout(left), getLayout(right)],
    ...[target.rowCount, target.columnCount, left.columnCount, scale],
    ...[left.values, getStride(left), right.values, getStride(right)],
    ...[1, target.values, target.columnCount],
  );
  return target;
}

export function scaleMatrix(matrix: Matrix, factor: number): Matrix {
  const values = matrix.values.slice();
  scaleValues(values, factor);
  return { ...matrix, values };
}

export function scaleValues(target: Float32Array, factor: number): void {
  sscal(target.length, factor, target, 1);
}

export function addValues(target: Float32Array, values: Float32Array, scale = 1): void {
  saxpy(target.length, scale, values, 1, target, 1);
}

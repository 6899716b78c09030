import type { Vector3 } from '@/types/sensor.types';

import { sumValues } from './arrays';

export function getMagnitude({ x, y, z }: Vector3): number {
  return Math.hypot(x, y, z);
}

export function scaleVector({ x, y, z }: Vector3, factor: number): Vector3 {
  return { x: x * factor, y: y * factor, z: z * factor };
}

export function normalizeVector(vector: Vector3): Vector3 {
  return scaleVector(vector, 1 / getMagnitude(vector));
}

export function computeDotProduct(a: Vector3, b: Vector3): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function computeCrossProduct(a: Vector3, b: Vector3): Vector3 {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

export function averageVectors(vectors: Vector3[]): Vector3 {
  return {
    x: sumValues(vectors, ({ x }) => x) / vectors.length,
    y: sumValues(vectors, ({ y }) => y) / vectors.length,
    z: sumValues(vectors, ({ z }) => z) / vectors.length,
  };
}

export function convertToDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Wraps into [0, 360). */
export function normalizeBearing(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Wraps into [-180, 180). */
export function normalizeSignedAngle(degrees: number): number {
  return normalizeBearing(degrees + 180) - 180;
}

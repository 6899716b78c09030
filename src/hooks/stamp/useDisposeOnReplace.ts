import { useEffect, useRef } from 'react';

/**
 * Disposes a Skia object as soon as another replaces it. The last one is left to the garbage
 * collector, because an effect's cleanup also runs on Fast Refresh, while the object is in use.
 */
export function useDisposeOnReplace(resource: { dispose(): void } | null | undefined): void {
  const previousResourceRef = useRef(resource);

  useEffect(() => {
    if (previousResourceRef.current !== resource) {
      previousResourceRef.current?.dispose();
      previousResourceRef.current = resource;
    }
  }, [resource]);
}

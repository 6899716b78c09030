import type { CoreServices } from '@/types/services.types';

import { createNamedCopy } from './photoSharing';

/** Reports a failure as a notice instead of rejecting, so that it cannot fail the capture. */
export async function saveGalleryCopy(services: CoreServices, photoId: string): Promise<void> {
  try {
    const { directory, uri } = await createNamedCopy(services, photoId);
    await services.gallery.saveImage(uri).finally(() => services.files.deletePath(directory));
  } catch {
    services.events.emit('notice', {
      severity: 'warning',
      message: 'The photo is saved here, but not in the gallery. Check gallery access and storage.',
    });
  }
}

import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/shared/useAction';
import { deleteScheduledPaths } from '@/services/storage/deletionSchedule';
import { importLogo } from '@/services/template/logoImport';
import type { PickedFile, StoragePath } from '@/types/file.types';

export function useLogoPicker(onImported: (logoPath: StoragePath) => void) {
  const services = useServices();
  const { runAction } = useAction();
  const [importedPaths] = useState<StoragePath[]>([]);

  // Saving the template cancels the deletion of its logo, so only the discarded ones are deleted.
  useEffect(
    () => () => void deleteScheduledPaths(services, importedPaths),
    [importedPaths, services],
  );

  async function importPickedFile(pickedFile: PickedFile | null) {
    if (pickedFile) {
      const logoPath = await importLogo(services, pickedFile);
      importedPaths.push(logoPath);
      onImported(logoPath);
    }
  }

  return {
    pickFromGallery: () =>
      runAction(() => services.filePicker.pickImageFromGallery().then(importPickedFile)),
    pickFromFiles: () =>
      runAction(() => services.filePicker.pickImageFromFiles().then(importPickedFile)),
  };
}

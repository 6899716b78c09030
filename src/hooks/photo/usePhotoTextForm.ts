import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { getPhotoTextFields, savePhotoText, validatePhotoText } from '@/services/photo/photoText';
import { explainFailure } from '@/services/storage/failureMessage';
import { showToast } from '@/stores/toastStore';
import type { Photo, PhotoTextFields } from '@/types/photo.types';

export type PhotoTextForm = ReturnType<typeof usePhotoTextForm>;

export function usePhotoTextForm(photo: Photo) {
  const services = useServices();
  // Only edited fields are held here, so a lookup that finishes meanwhile shows in the others.
  const [edits, setEdits] = useState<Partial<PhotoTextFields>>({});
  const storedFields = getPhotoTextFields(photo);
  const fieldErrors = validatePhotoText(edits);
  const hasChanges = Object.values(edits).some((text) => text !== undefined);

  function getFieldProps(fieldName: keyof PhotoTextFields) {
    return {
      value: edits[fieldName] ?? storedFields[fieldName],
      error: fieldErrors[fieldName],
      onChangeText(text: string) {
        const edit = text === storedFields[fieldName] ? undefined : text;
        setEdits((currentEdits) => ({ ...currentEdits, [fieldName]: edit }));
      },
    };
  }

  /** Resolves to whether the edits are stored. A failure is shown as a toast. */
  async function saveEdits(): Promise<boolean> {
    try {
      if (hasChanges) {
        await savePhotoText(services, photo.id, edits);
        // Text that was typed during the save remains an edit.
        setEdits((currentEdits) => (currentEdits === edits ? {} : currentEdits));
      }
      return true;
    } catch (error) {
      showToast({ severity: 'error', message: await explainFailure(services.files, error) });
      return false;
    }
  }

  /** Runs `action` once the edits are stored, so that it sees them and none is lost. */
  async function runAfterSaving(action: () => unknown): Promise<void> {
    if (await saveEdits()) {
      await action();
    }
  }

  return { getFieldProps, hasChanges, saveEdits, runAfterSaving };
}

import { type DocumentPickerOptions, getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { FilePicker, PickedFile } from '@/types/file.types';

/* The pickers' own size and type fields are unreliable, so callers inspect the content instead. */

async function pickDocuments(options: DocumentPickerOptions): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({
    ...options,
    copyToCacheDirectory: true,
    base64: false,
  });
  return (assets ?? []).map(({ uri, name }) => ({ temporaryUri: uri, name }));
}

export const filePicker: FilePicker = {
  async pickImageFromGallery() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      quality: 1,
      // Asks iOS to convert a HEIC photo to JPEG.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    const asset = assets?.[0];
    return asset ? { temporaryUri: asset.uri, name: asset.fileName ?? 'Photo' } : null;
  },

  pickImageFromFiles: async () => (await pickDocuments({ type: 'image/*' }))[0] ?? null,

  // No type filter: mail and cloud apps report a ZIP file under many MIME types.
  pickArchives: () => pickDocuments({ multiple: true }),
};

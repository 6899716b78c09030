import { getBaseName } from '@/utils/fileNames';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

export async function fetchBlob(url: string, request?: RequestInit): Promise<Blob> {
  const response = await fetch(url, request);
  if (!response.ok) {
    throw new Error(`${url} responded with status ${response.status}: ${await response.text()}`);
  }
  return response.blob();
}

/** Downloads a copy in memory, because a download request bypasses the storage worker. */
export async function downloadFile(uri: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await fetchBlob(uri));
  link.download = decodeURIComponent(getBaseName(uri));
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
}

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

import { deleteAllAppData, startStorageWorker } from './adapters/browserFileStorage';
import { devControls } from './devControls';
import { takePendingTask } from './startupTask';

/** The app's modules use Skia as they load, so they are imported after it. */
export async function loadBrowserApp() {
  window.devControls = devControls;
  await Promise.all([
    LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitWasm).uri }),
    startStorageWorker(),
  ]);

  const task = takePendingTask();
  if (task?.name === 'reinstall') {
    await deleteAllAppData();
  } else if (task) {
    const { addSampleData } = await import('./sampleData');
    await addSampleData(task);
  }
  return import('./BrowserApp');
}

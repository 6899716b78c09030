import { Mutex } from 'async-mutex';
import { printToFileAsync } from 'expo-print';
import pTimeout from 'p-timeout';

import type { Printer } from '@/types/system.types';

const A4_SIZE_PT = { width: 595, height: 842 };
const NO_MARGINS = { top: 0, right: 0, bottom: 0, left: 0 };

/** A print never settles when its web view's process dies. */
const PRINT_TIMEOUT_MS = 90_000;

/** A cancelled export's last print may still be running when the next one starts. */
const printMutex = new Mutex();

export const printer: Printer = {
  printToFile: (html) =>
    printMutex.runExclusive(async () => {
      // textZoom keeps Android's font size setting out of the report.
      const printing = printToFileAsync({
        html,
        ...A4_SIZE_PT,
        margins: NO_MARGINS,
        textZoom: 100,
      });
      const { uri } = await pTimeout(printing, { milliseconds: PRINT_TIMEOUT_MS });
      return uri;
    }),
};

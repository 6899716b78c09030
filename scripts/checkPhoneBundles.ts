import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { formatByteCount } from '@/utils/quantities';

const BUNDLE_DIRECTORY = 'dist/_expo/static/js';

/** Development code, browser-only packages, and data or icon sets that the app does not use. */
const FORBIDDEN_SOURCE =
  /^\/(dev|test|bench|scripts)\/|node_modules\/(react-native-web|react-dom|canvaskit-wasm|cities\.json)\/|glyphmaps\/(?!MaterialIcons)/;

for (const platform of ['ios', 'android']) {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const mapPath = path.join(
    directory,
    readdirSync(directory).find((name) => name.endsWith('.map')) ?? '',
  );
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] };

  if (!sources.includes('/src/phone/phoneServices.ts')) {
    throw new Error(`${mapPath} does not list /src/phone/phoneServices.ts`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle must not contain:\n${forbiddenSources.join('\n')}`);
  }
  const { size } = statSync(mapPath.replace(/\.map$/, ''));
  console.log(
    `${platform}: ${sources.length} modules, ${formatByteCount(size)}, no development code`,
  );
}

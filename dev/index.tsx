import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

// Each side is imported lazily, because it loads modules that throw on the other.
const DevApp = lazy(async () =>
  Platform.OS === 'web'
    ? (await import('./browser/loadBrowserApp')).loadBrowserApp()
    : import('./phone/PhoneDevApp'),
);

registerRootComponent(function DevRoot() {
  return (
    <Suspense>
      <DevApp />
    </Suspense>
  );
});

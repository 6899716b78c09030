import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/app/App';
import { phoneServices } from '@/phone/phoneServices';

void preventAutoHideAsync();

registerRootComponent(function Plumbshot() {
  return createElement(App, { services: phoneServices });
});

import { App } from '@/app/App';
import { phoneServices } from '@/phone/phoneServices';
import type { PlatformServices } from '@/types/services.types';
import { Storage } from 'expo-sqlite/kv-store';

import { createLookupStandIn } from '../../test/standIns/lookupStandIn';
import { AdBanner } from '../standIns/AdBanner';
import { createStoreStandIn } from '../standIns/storeStandIn';

let isConnected = true;
phoneServices.network.watchConnection((connectionState) => {
  isConnected = connectionState;
});

/** Both stand-ins fail in airplane mode, as real providers would. */
const getMode = () => (isConnected ? 'ok' : 'fail');

const services: PlatformServices = {
  ...phoneServices,
  lookups: createLookupStandIn(getMode),
  unlockStore: createStoreStandIn(getMode, {
    getItem: (key) => Storage.getItemSync(key),
    setItem: (key, value) => Storage.setItemSync(key, value),
  }),
  AdBanner,
};

export default function PhoneDevApp() {
  return <App services={services} />;
}

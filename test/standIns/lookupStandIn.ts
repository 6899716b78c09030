import type { LookupProvider } from '@/types/provider.types';
import { waitForDuration } from '@/utils/scheduling';

export type LookupMode = 'ok' | 'fail' | 'slow';

export const STAND_IN_ADDRESS = '4400 Forbes Avenue, Pittsburgh';
const STAND_IN_WEATHER = { text: 'Light rain', tempC: 12 };

/** Longer than the app's 4-second timeout. */
const SLOW_REPLY_DELAY_MS = 10_000;

export function createLookupStandIn(getMode: () => LookupMode): LookupProvider {
  async function sendReply<Reply>(reply: Reply): Promise<Reply> {
    const mode = getMode();
    if (mode === 'fail') {
      throw new Error('The lookup stand-in is in mode "fail"');
    }
    if (mode === 'slow') {
      await waitForDuration(SLOW_REPLY_DELAY_MS);
    }
    return reply;
  }

  return {
    lookupAddress: () => sendReply(STAND_IN_ADDRESS),
    lookupWeather: () => sendReply(STAND_IN_WEATHER),
  };
}

export type LookupKind = 'address' | 'weather';

export interface Weather {
  text: string;
  tempC: number;
}

/** Each lookup rejects when no answer is available. The caller applies the timeout. */
export interface LookupProvider {
  /** Set by the shipped provider, so that no screen offers a retry that cannot succeed. */
  isAlwaysUnavailable?: boolean;
  lookupAddress(lat: number, lon: number): Promise<string>;
  lookupWeather(lat: number, lon: number, at: Date): Promise<Weather>;
}

/** The ad-free unlock. Each method rejects when the store fails or is unreachable. */
export interface UnlockStore {
  purchaseUnlock(): Promise<'purchased' | 'cancelled'>;
  /** Re-checks the user's purchases, which may prompt for sign-in, and resolves to ownership. */
  restore(): Promise<boolean>;
  isOwned(): Promise<boolean>;
}

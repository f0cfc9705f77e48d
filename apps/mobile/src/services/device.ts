import type { Timestamp } from '@iou/core';

export type Unsubscribe = () => void;

export interface Clock {
  getTime: () => Timestamp;
}

export interface IdGenerator {
  /** Returns a random lower-case UUID. */
  createId: () => string;
}

/** A device condition that is either true or false. */
export interface DeviceSignal {
  getValue: () => boolean;
  subscribe: (listener: (value: boolean) => void) => Unsubscribe;
}

export interface DeviceSettings {
  /** In the user's order of preference. */
  languageCodes: string[];
  /** A BCP 47 region subtag, such as `MX` or `419`. */
  region: string | null;
  currency: string | null;
  timeZone: string;
}

export interface Localization {
  getDeviceSettings: () => DeviceSettings;
}

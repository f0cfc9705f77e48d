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
  /** An ISO 3166-1 alpha-2 code. */
  region: string | null;
  currency: string | null;
  timeZone: string;
}

export interface Localization {
  getDeviceSettings: () => DeviceSettings;
}

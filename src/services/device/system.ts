export interface Clock {
  now(): Date;
  /** True when the system's time zone differs from the one that the JavaScript engine has cached. */
  hasTimeZoneChanged(): boolean;
}

/** `undetermined`: the system prompt can still be shown. `denied`: only Settings can grant it. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface Permission {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt if it can be shown, and returns whether access is granted. */
  requestPermission(): Promise<boolean>;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
  /** Defined on Android 12 and later, where alarms are inexact until the user allows them. */
  openExactAlarmSettings?: () => Promise<void>;
}

export interface Network {
  isOnline(): Promise<boolean>;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface Haptics {
  signalSelection(): void;
  signalSuccess(): void;
}

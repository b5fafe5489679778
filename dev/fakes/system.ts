import type { TokenStorage } from '../../src/services/device/identity';
import type { Clock, Network, PermissionStatus } from '../../src/services/device/system';

/** Stands still at `time` until `setTime` is called. */
export function createFakeClock(time: Date | string) {
  let now = new Date(time);
  const clock: Clock = { now: () => now, hasTimeZoneChanged: () => false };
  return { ...clock, setTime: (nextTime: Date | string) => void (now = new Date(nextTime)) };
}

/** Starts undetermined, and the user accepts the prompt. `setPermission` overrides both. */
export function createFakePermission() {
  let status: PermissionStatus = 'undetermined';
  return {
    getPermission: async () => status,
    requestPermission: async () => {
      if (status === 'undetermined') status = 'granted';
      return status === 'granted';
    },
    setPermission: (nextStatus: PermissionStatus) => void (status = nextStatus),
  };
}

export function createFakeNetwork() {
  let isOnline = true;
  const listeners = new Set<(isOnline: boolean) => void>();
  const network: Network = {
    isOnline: async () => isOnline,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
  function setOnline(value: boolean) {
    isOnline = value;
    listeners.forEach((listener) => listener(value));
  }
  return { ...network, setOnline };
}

export function createFakeSystemSettings() {
  const openedScreens: ('app' | 'exactAlarm')[] = [];
  return {
    openedScreens,
    openAppSettings: async () => void openedScreens.push('app'),
    openExactAlarmSettings: undefined as (() => Promise<void>) | undefined,
  };
}

export function createMemoryTokenStorage(): TokenStorage {
  let storedToken: string | undefined;
  return {
    readToken: async () => storedToken,
    writeToken: async (token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = undefined),
  };
}

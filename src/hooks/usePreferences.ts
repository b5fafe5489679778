import type { RecordStore } from '../services/storage/recordStore';
import { usePreferenceStore, type Preferences } from '../stores/preferenceStore';
import { showToast } from '../stores/toastStore';
import { useRuntime } from './useRuntime';

const DEVICE_VALUE_NAME = 'preferences';

export async function loadPreferences(recordStore: RecordStore) {
  const preferences = await recordStore.readDeviceValue<Preferences>(DEVICE_VALUE_NAME);
  usePreferenceStore.setState(preferences ?? usePreferenceStore.getInitialState(), true);
}

/** Returns a function that applies `changes` at once and stores them on this device. */
export function useUpdatePreferences() {
  const { recordStore } = useRuntime();
  return (changes: Partial<Preferences>) => {
    usePreferenceStore.setState(changes);
    recordStore
      .writeDeviceValue(DEVICE_VALUE_NAME, usePreferenceStore.getState())
      .catch(() => showToast('設定を保存できませんでした'));
  };
}

import Constants from 'expo-constants';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AccessibilityInfo, Linking, Platform } from 'react-native';
import type { Haptics, Network, SystemSettings } from '../system';

const ANDROID_12_API_LEVEL = 31;

async function openExactAlarmSettings() {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  });
}

const hasExactAlarmSetting = Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;

export const systemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
  openExactAlarmSettings: hasExactAlarmSetting ? openExactAlarmSettings : undefined,
};

/** `isInternetReachable` is not required: the server may be on the local network. */
const isConnected = (state: NetworkState) => state.isConnected !== false;

export const network: Network = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
    return () => subscription.remove();
  },
};

async function playUnlessMotionIsReduced(playFeedback: () => Promise<void>) {
  if (!(await AccessibilityInfo.isReduceMotionEnabled())) await playFeedback();
}

export const haptics: Haptics = {
  signalSelection: () => void playUnlessMotionIsReduced(selectionAsync),
  signalSuccess: () =>
    void playUnlessMotionIsReduced(() => notificationAsync(NotificationFeedbackType.Success)),
};

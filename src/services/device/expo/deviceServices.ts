import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { Services } from '../../services';
import { calendar } from './calendar';
import { camera } from './camera';
import { createClock } from './clock';
import { dateTimePicker } from './dateTimePicker';
import { fileStorage } from './fileStorage';
import { createNotificationScheduler } from './notificationScheduler';
import { pdfPrinter, shareSheet } from './pdf';
import { photoPicker } from './photoPicker';
import { haptics, network, systemSettings } from './system';
import { tokenStorage } from './tokenStorage';

/** The phone's own services. The entry point adds the server and the identity providers. */
export function createDeviceServices(): Omit<Services, 'server' | 'identityProviders'> {
  const clock = createClock();
  return {
    tokenStorage,
    keyValueStorage: AsyncStorage,
    fileStorage,
    notificationScheduler: createNotificationScheduler(clock),
    calendar,
    camera,
    photoPicker,
    pdfPrinter,
    shareSheet,
    dateTimePicker,
    systemSettings,
    network,
    haptics,
    clock,
    createId: randomUUID,
  };
}

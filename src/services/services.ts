import type { CreateAxiosDefaults } from 'axios';
import type { Calendar } from './device/calendar';
import type { Camera, PhotoPicker } from './device/camera';
import type { DateTimePicker } from './device/dateTimePicker';
import type { FileStorage } from './device/fileStorage';
import type { IdentityProvider, TokenStorage } from './device/identity';
import type { NotificationScheduler } from './device/notificationScheduler';
import type { PdfPrinter, ShareSheet } from './device/pdf';
import type { Clock, Haptics, Network, SystemSettings } from './device/system';
import type { KeyValueStorage } from './storage/keyValueStorage';

/** Everything outside the app's own code. The entry point passes the implementations. */
export interface Services {
  server: Pick<CreateAxiosDefaults, 'baseURL' | 'adapter'>;
  identityProviders: IdentityProvider[];
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  fileStorage: FileStorage;
  notificationScheduler: NotificationScheduler;
  calendar: Calendar;
  camera: Camera;
  photoPicker: PhotoPicker;
  pdfPrinter: PdfPrinter;
  shareSheet: ShareSheet;
  dateTimePicker: DateTimePicker;
  systemSettings: SystemSettings;
  network: Network;
  haptics: Haptics;
  clock: Clock;
  createId(): string;
}

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';
import { getCalendars } from 'expo-localization';
import { printAsync, printToFileAsync } from 'expo-print';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { createDeviceServices } from './deviceServices';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-print');
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{ timeZone: 'Asia/Tokyo' }]),
}));
jest.mock('./notificationScheduler', () => ({ createNotificationScheduler: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const { clock, dateTimePicker, fileStorage, pdfPrinter, photoPicker } = createDeviceServices();
const bytes = Uint8Array.of(1, 2, 3);

function createCacheFile(path: string) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  return file;
}

beforeEach(() => fileStorage.removeAll());

describe('file storage', () => {
  test('writes a file into a missing directory', async () => {
    await fileStorage.writeBytes('document/photos/p1/a.jpg', bytes);
    expect(await fileStorage.readBytes('document/photos/p1/a.jpg')).toEqual(bytes);
  });

  test('moves a file over an existing one', async () => {
    await fileStorage.writeBytes('document/a.jpg', bytes);
    await fileStorage.writeBytes('cache/a.jpg', Uint8Array.of(9));
    await fileStorage.move('document/a.jpg', 'cache/a.jpg');
    expect(await fileStorage.readBytes('cache/a.jpg')).toEqual(bytes);
  });

  test('lists a Japanese name without percent-encoding', async () => {
    await fileStorage.writeBytes('cache/reports/診察 レポート.pdf', bytes);
    expect(await fileStorage.listNames('cache/reports')).toEqual(['診察 レポート.pdf']);
  });

  test('removes a directory with its content', async () => {
    await fileStorage.writeBytes('cache/photos/a.jpg', bytes);
    await fileStorage.remove('cache/photos');
    expect(await fileStorage.findUri('cache/photos/a.jpg')).toBeUndefined();
  });

  test('removeAll removes temporary pictures and keeps cached fonts', async () => {
    const files = ['Camera/picture.jpg', 'ExponentAsset-font.ttf'].map(createCacheFile);
    await fileStorage.removeAll();
    expect(files.map((file) => file.exists)).toEqual([false, true]);
  });
});

describe('JPEG encoding', () => {
  function mockManipulator() {
    const sourceFile = createCacheFile('Camera/picture.jpg');
    const jpegFile = createCacheFile('ImageManipulator/picture.jpg');
    const image = { saveAsync: async () => jpegFile, release: jest.fn() };
    const context = {
      crop: jest.fn(),
      resize: jest.fn(),
      release: jest.fn(),
      renderAsync: jest.fn(async () => image),
    };
    jest
      .mocked(ImageManipulator.manipulate)
      .mockReturnValue(context as unknown as ImageManipulatorContext);
    const picture = { uri: sourceFile.uri, width: 3000, height: 4000 };
    return { context, picture, sourceFile, jpegFile };
  }

  test('reduces the long edge of a portrait picture', async () => {
    const { context, picture } = mockManipulator();
    await photoPicker.encodeJpeg(picture, { maxLongEdge: 1280 });
    expect(context.resize).toHaveBeenCalledWith({ height: 1280 });
  });

  test('does not enlarge a small crop', async () => {
    const { context, picture } = mockManipulator();
    const crop = { originX: 0, originY: 0, width: 900, height: 900 };
    await photoPicker.encodeJpeg(picture, { crop, maxLongEdge: 1280 });
    expect(context.resize).not.toHaveBeenCalled();
  });

  test('deletes both temporary files', async () => {
    const { picture, sourceFile, jpegFile } = mockManipulator();
    await photoPicker.encodeJpeg(picture, { maxLongEdge: 1280 });
    expect([sourceFile.exists, jpegFile.exists]).toEqual([false, false]);
  });

  test('deletes a source picture that cannot be decoded', async () => {
    const { context, picture, sourceFile } = mockManipulator();
    context.renderAsync.mockRejectedValue(new Error('Corrupt image'));
    await expect(photoPicker.encodeJpeg(picture, { maxLongEdge: 1280 })).rejects.toThrow();
    expect(sourceFile.exists).toBe(false);
  });
});

describe('PDF', () => {
  beforeEach(() => {
    const { uri } = createCacheFile('Print/uuid.pdf');
    jest.mocked(printToFileAsync).mockResolvedValue({ uri, numberOfPages: 1 });
  });

  test('prints on A4 paper at a fixed text size', async () => {
    await pdfPrinter.printToFile('<p>', 'cache/report.pdf');
    const expected = { html: '<p>', width: 595, height: 842, textZoom: 100 };
    expect(printToFileAsync).toHaveBeenLastCalledWith(expected);
  });

  test('stores the PDF at the requested path', async () => {
    await pdfPrinter.printToFile('<p>', 'cache/reports/診察.pdf');
    expect(await fileStorage.readBytes('cache/reports/診察.pdf')).toEqual(bytes);
  });

  test('does not treat a cancelled print dialog as an error', async () => {
    const error = Object.assign(new Error('Incomplete'), { code: 'ERR_PRINT_INCOMPLETE' });
    jest.mocked(printAsync).mockRejectedValue(error);
    await expect(pdfPrinter.openPrintDialog('file:///report.pdf')).resolves.toBeUndefined();
  });

  test('the preview loads nothing but its own HTML', () => {
    render(createElement(pdfPrinter.Preview, { html: '<p>' }));
    const { onShouldStartLoadWithRequest } = screen.root.props;
    const urls = ['about:blank', 'https://example.com'];
    expect(urls.map((url) => onShouldStartLoadWithRequest({ url }))).toEqual([true, false]);
  });
});

describe('date and time picker', () => {
  const maximumDate = new Date('2027-01-10T09:00');
  const event = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

  function renderPicker() {
    const callbacks = { onChange: jest.fn(), onDismiss: jest.fn() };
    const props = { mode: 'datetime', value: maximumDate, maximumDate, ...callbacks } as const;
    render(createElement(dateTimePicker.View, props));
    return callbacks;
  }

  const getOpenDialog = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
  const confirmDialog = (time: string) =>
    act(async () => getOpenDialog()?.onValueChange?.(event, new Date(time)));

  if (Platform.OS === 'ios') {
    test('reports each adjustment of the spinner', () => {
      const { onChange } = renderPicker();
      screen.root.props.onValueChange(event, new Date('2027-01-09T21:30'));
      expect(onChange).toHaveBeenCalledWith(new Date('2027-01-09T21:30'));
    });
  }

  if (Platform.OS === 'android') {
    test('asks for the time on the chosen date', async () => {
      renderPicker();
      await confirmDialog('2027-01-09T09:00');
      expect(getOpenDialog()).toMatchObject({ mode: 'time', value: new Date('2027-01-09T09:00') });
    });

    test('limits the chosen time to the maximum', async () => {
      const { onChange } = renderPicker();
      await confirmDialog('2027-01-10T09:00');
      await confirmDialog('2027-01-10T21:30');
      expect(onChange.mock.calls).toEqual([[maximumDate]]);
    });

    test('discards the date when the time dialog is cancelled', async () => {
      const { onChange, onDismiss } = renderPicker();
      await confirmDialog('2027-01-09T09:00');
      await act(async () => getOpenDialog()?.onDismiss?.());
      expect(onChange).not.toHaveBeenCalled();
      expect(onDismiss).toHaveBeenCalledTimes(1);
    });
  }
});

test('the clock reports a change of the system time zone', () => {
  const [launchCalendar] = getCalendars();
  jest.mocked(getCalendars).mockReturnValueOnce([{ ...launchCalendar, timeZone: 'Europe/Paris' }]);
  expect(clock.hasTimeZoneChanged()).toBe(true);
});

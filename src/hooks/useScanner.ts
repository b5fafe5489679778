import { useRef, useState } from 'react';
import { emptyScanSession } from '../domain/jahis/scanSession';
import type { CameraHandle, JpegOptions, Picture } from '../services/device/camera';
import { yieldToEventLoop } from '../services/eventLoop';
import type * as QrDecoder from '../services/scan/qrDecoder';
import { useAction } from './useAction';
import { useRuntime } from './useRuntime';

const CAMERA_LONG_EDGE = 1080;
/** A library picture is not cropped, so its code needs more pixels around it. */
const LIBRARY_LONG_EDGE = 1920;
/** Time to read the result and aim at the next code. */
const AUTO_CAPTURE_DELAY_MS = 2500;
/** After this many failures in a row, only the shutter button takes a picture. */
const MAX_AUTO_FAILURE_COUNT = 3;

// eslint-disable-next-line @typescript-eslint/no-require-imports -- keeps the decoder out of start-up
const loadQrDecoder = (): typeof QrDecoder => require('../services/scan/qrDecoder');

/** The centered square contains the guide frame, whatever the shape of the preview. */
function cropToSquare({ width, height }: Picture): JpegOptions['crop'] {
  const side = Math.min(width, height);
  const originX = Math.floor((width - side) / 2);
  return { originX, originY: Math.floor((height - side) / 2), width: side, height: side };
}

/** Collects a dispensing code from camera and library pictures. It lives only in memory. */
export function useScanner() {
  const { photoPicker, haptics, clock } = useRuntime();
  const cameraRef = useRef<CameraHandle>(null);
  const autoCapture = useRef({ allowedAt: 0, failureCount: 0 });
  const [session, setSession] = useState(emptyScanSession);

  async function decodePicture(picture: Picture, options: JpegOptions) {
    const jpeg = await photoPicker.encodeJpeg(picture, options);
    // Decoding blocks the thread, so the progress indicator must render first.
    await yieldToEventLoop();
    return loadQrDecoder().addPicture(session, jpeg);
  }

  async function readCamera() {
    const picture = await cameraRef.current?.takePicture();
    return (
      picture &&
      decodePicture(picture, { crop: cropToSquare(picture), maxLongEdge: CAMERA_LONG_EDGE })
    );
  }

  async function readLibrary() {
    const picture = await photoPicker.pickPicture();
    return picture && decodePicture(picture, { maxLongEdge: LIBRARY_LONG_EDGE });
  }

  const scan = useAction(async (readSession: typeof readCamera) => {
    const next = await readSession().catch(() => ({ ...session, failure: 'unreadable' as const }));
    if (!next) return;
    autoCapture.current = {
      allowedAt: clock.now().getTime() + AUTO_CAPTURE_DELAY_MS,
      failureCount: next.failure ? autoCapture.current.failureCount + 1 : 0,
    };
    if (!next.failure) haptics.signalSuccess();
    setSession(next);
  });

  function captureDetectedCode() {
    const { allowedAt, failureCount } = autoCapture.current;
    if (clock.now().getTime() >= allowedAt && failureCount < MAX_AUTO_FAILURE_COUNT) {
      void scan.run(readCamera);
    }
  }

  return {
    cameraRef,
    session,
    isReading: scan.isRunning,
    takePicture: () => void scan.run(readCamera),
    pickPicture: () => void scan.run(readLibrary),
    captureDetectedCode,
    restart: () => setSession(emptyScanSession),
  };
}

export type Scanner = ReturnType<typeof useScanner>;

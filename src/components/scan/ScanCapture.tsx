import { usePermission } from '../../hooks/usePermission';
import type { Scanner } from '../../hooks/useScanner';
import { StackScreen } from '../layout/StackScreen';
import { ActiveProfileChip } from '../profiles/ProfileChip';
import { Banner } from '../ui/Banner';
import { CameraAccessPrompt } from './CameraAccessPrompt';
import { CameraPanel } from './CameraPanel';
import { OtherAddMethods } from './OtherAddMethods';
import { ScanStatus } from './ScanStatus';
import { Viewfinder } from './Viewfinder';

export function ScanCapture({ scanner }: { scanner: Scanner }) {
  const { status, request } = usePermission('camera');
  const screen = { title: 'QRコードで追加', headerRight: <ActiveProfileChip /> };
  if (status === 'granted') {
    return (
      <StackScreen {...screen} isFixed>
        <Viewfinder scanner={scanner} />
        <CameraPanel scanner={scanner} />
      </StackScreen>
    );
  }
  return (
    <StackScreen {...screen}>
      {scanner.isReading ? (
        <Banner icon="qrcode-scan" tone="medicine" message="読み取っています" />
      ) : (
        <ScanStatus scanner={scanner} />
      )}
      {status && (
        <>
          <CameraAccessPrompt isDenied={status === 'denied'} onRequest={request} />
          <OtherAddMethods onPickPicture={scanner.pickPicture} />
        </>
      )}
    </StackScreen>
  );
}

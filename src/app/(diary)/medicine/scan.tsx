import { StackScreen } from '../../../components/layout/StackScreen';
import { ScanCapture } from '../../../components/scan/ScanCapture';
import { ScanReview } from '../../../components/scan/ScanReview';
import { QueryView } from '../../../components/ui/QueryView';
import { useMedications } from '../../../hooks/useMedications';
import { useScanner } from '../../../hooks/useScanner';

export default function ScanRoute() {
  const scanner = useScanner();
  const medications = useMedications();
  const { drugs } = scanner.session;
  if (!drugs) return <ScanCapture scanner={scanner} />;
  if (medications.data) return <ScanReview drugs={drugs} medications={medications.data} />;
  return (
    <StackScreen title="読み取ったお薬">
      <QueryView query={medications}>{() => null}</QueryView>
    </StackScreen>
  );
}

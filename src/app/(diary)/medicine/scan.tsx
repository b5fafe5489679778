import { MedicinesLoader } from '../../../components/medicines/MedicinesLoader';
import { ScanCapture } from '../../../components/scan/ScanCapture';
import { ScanReview } from '../../../components/scan/ScanReview';
import { useScanner } from '../../../hooks/useScanner';

export default function ScanRoute() {
  const scanner = useScanner();
  const { drugs } = scanner.session;
  if (!drugs) return <ScanCapture scanner={scanner} />;
  return (
    <MedicinesLoader title="読み取ったお薬">
      {({ medications }) => <ScanReview drugs={drugs} medications={medications} />}
    </MedicinesLoader>
  );
}

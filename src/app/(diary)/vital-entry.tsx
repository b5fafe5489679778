import { RecordLoader } from '../../components/layout/RecordLoader';
import { VitalForm } from '../../components/vitals/VitalForm';

export default function VitalEntryRoute() {
  return (
    <RecordLoader entityType="vitalReading" title="バイタル">
      {(reading) => <VitalForm reading={reading} />}
    </RecordLoader>
  );
}

import { RecordLoader } from '../../components/layout/RecordLoader';
import { SymptomEntryForm } from '../../components/symptoms/SymptomEntryForm';

export default function SymptomEntryRoute() {
  return (
    <RecordLoader entityType="symptomEntry" title="症状">
      {(entry) => <SymptomEntryForm entry={entry} />}
    </RecordLoader>
  );
}

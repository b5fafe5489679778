import { router } from 'expo-router';
import type { SymptomEntry } from '../../domain/records';
import { describeSymptomItems, formatMood } from '../../domain/symptoms/symptomEntry';
import { findSymptom, type Symptom } from '../../domain/symptoms/symptomTypes';
import { toRecordParams } from '../../hooks/useRecordParams';
import { TimelineRow } from '../ui/TimelineRow';

export function SymptomEntryRow({ entry, symptoms }: { entry: SymptomEntry; symptoms: Symptom[] }) {
  const [firstItem] = entry.items;
  const itemlessIcon = entry.symptomFree ? 'check' : 'note-text-outline';
  return (
    <TimelineRow
      at={entry.occurredAt}
      icon={firstItem ? findSymptom(symptoms, firstItem.symptomTypeId).icon : itemlessIcon}
      tone={entry.symptomFree ? 'primary' : 'symptom'}
      title={describeSymptomItems(entry, symptoms)}
      subtitle={[entry.mood && `気分 ${formatMood(entry.mood)}`, entry.note]
        .filter(Boolean)
        .join('・')}
      onPress={() => router.push({ pathname: '/symptom-entry', params: toRecordParams(entry) })}
    />
  );
}

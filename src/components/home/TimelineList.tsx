import type { Timeline, TimelineItem } from '../../services/queries/timeline';
import { DiaryRow } from '../diary/DiaryRow';
import { MealRow } from '../meals/MealRow';
import { DoseLogRow } from '../medicines/DoseLogRow';
import { SymptomEntryRow } from '../symptoms/SymptomEntryRow';
import { RowGroup } from '../ui/Card';
import { VisitTimelineRow } from '../visits/VisitTimelineRow';
import { VitalRow } from '../vitals/VitalRow';

export function TimelineList({ items, timeline }: { items: TimelineItem[]; timeline: Timeline }) {
  return (
    <RowGroup>
      {items.map((item) => (
        <RecordRow key={item.record.id} item={item} timeline={timeline} />
      ))}
    </RowGroup>
  );
}

function RecordRow({ item: { record, at }, timeline }: { item: TimelineItem; timeline: Timeline }) {
  switch (record.entityType) {
    case 'symptomEntry':
      return <SymptomEntryRow entry={record} symptoms={timeline.symptoms} />;
    case 'meal':
      return <MealRow meal={record} />;
    case 'visit':
      return <VisitTimelineRow visit={record} />;
    case 'doseLog': {
      const medication = timeline.medicationsById.get(record.medicationId);
      return medication && <DoseLogRow log={record} medication={medication} at={at} />;
    }
    case 'vitalReading':
      return <VitalRow reading={record} />;
    case 'diaryNote':
      return <DiaryRow note={record} />;
  }
}

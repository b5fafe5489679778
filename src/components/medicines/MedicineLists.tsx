import type { MedicineSummary } from '../../domain/medicines/medicineList';
import { NotificationBanner } from '../reminders/NotificationBanner';
import { RowGroup } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Section } from '../ui/Section';
import { InfusionCard } from './InfusionCard';
import { MedicineRow } from './MedicineRow';
import { NoMedicines } from './NoMedicines';

interface MedicineListProps {
  summaries: MedicineSummary[];
}

const sections = [
  { group: 'daily', title: '毎日のお薬' },
  { group: 'periodic', title: '決まった日のお薬' },
  { group: 'asNeeded', title: 'つらいときのお薬' },
] as const;

function MedicineRows({ summaries }: MedicineListProps) {
  return (
    <RowGroup>
      {summaries.map((summary) => (
        <MedicineRow key={summary.medication.id} summary={summary} />
      ))}
    </RowGroup>
  );
}

export function ActiveMedicines({ summaries }: MedicineListProps) {
  if (summaries.length === 0) return <NoMedicines />;
  const listGroup = (group: MedicineSummary['group']) =>
    summaries.filter((summary) => summary.group === group);
  return (
    <>
      {summaries.some(({ medication }) => medication.alarmOn) && <NotificationBanner />}
      {listGroup('infusion').map((summary) => (
        <InfusionCard key={summary.medication.id} summary={summary} />
      ))}
      {sections
        .filter(({ group }) => listGroup(group).length > 0)
        .map(({ group, title }) => (
          <Section key={group} title={title}>
            <MedicineRows summaries={listGroup(group)} />
          </Section>
        ))}
    </>
  );
}

export function StoppedMedicines({ summaries }: MedicineListProps) {
  if (summaries.length > 0) return <MedicineRows summaries={summaries} />;
  return (
    <EmptyState
      icon="archive-outline"
      tone="neutral"
      title="終了したお薬はありません"
      message={'使い終わったお薬は、\n記録とともにここに残ります'}
    />
  );
}

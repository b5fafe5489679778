import { formatFullDate } from '../../domain/dateFormat';
import { isAsNeeded } from '../../domain/doses/schedules';
import { routeLabels } from '../../domain/medicines/medication';
import { frequencyLabels } from '../../domain/medicines/regimen';
import { describeAmounts, describeDays, describeTimes } from '../../domain/medicines/regimenText';
import type { DoseSchedule, Medication } from '../../domain/records';
import { Card, Divider } from '../ui/Card';
import { CardHeading } from '../ui/CardHeading';
import { FactList } from './FactList';
import { routeIcons } from './medicineIcons';

interface MedicineFactsProps {
  medication: Medication;
  regimen: DoseSchedule | undefined;
}

export function MedicineFacts({ medication, regimen }: MedicineFactsProps) {
  const { name, route, otc, startDate, endDate, dispensedOn } = medication;
  const schedule = isAsNeeded(regimen) ? undefined : regimen;
  return (
    <Card>
      <CardHeading icon={routeIcons[route]} tone={endDate ? 'neutral' : 'medicine'} title={name} />
      <Divider />
      <FactList
        facts={[
          ['量', describeAmounts(medication, regimen)],
          ['使う日', schedule ? describeDays(schedule) : frequencyLabels.asNeeded],
          ['時刻', schedule && describeTimes(schedule)],
          ['種類', `${routeLabels[route]}（${otc ? '市販薬' : '処方薬'}）`],
          ['規格', medication.strength],
          ['処方元', medication.prescriber],
          ['調剤日', dispensedOn && formatFullDate(dispensedOn)],
          [medication.startDateUnknown ? '記録開始' : '開始日', formatFullDate(startDate)],
          ['終了日', endDate && formatFullDate(endDate)],
        ]}
      />
    </Card>
  );
}

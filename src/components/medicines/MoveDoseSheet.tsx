import { useState } from 'react';
import { formatDay } from '../../domain/dateFormat';
import { addDays, toInstant, toLocalDate, type LocalDate } from '../../domain/dates';
import { getEarliestMoveDate, getMovableInterval } from '../../domain/doses/doseMoves';
import type { Dose } from '../../domain/doses/doses';
import type { DoseSchedule } from '../../domain/records';
import { useNow } from '../../hooks/useClock';
import type { MoveScope } from '../../hooks/useDoseActions';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { DateTimeField } from '../ui/DateTimeField';
import { Sheet } from '../ui/Sheet';
import { RadioRow } from '../ui/ToggleRows';

interface MoveDoseSheetProps {
  dose: Dose;
  schedules: DoseSchedule[];
  onMove(date: LocalDate, scope: MoveScope): unknown;
  onClose(): void;
}

export function MoveDoseSheet({ dose, schedules, onMove, onClose }: MoveDoseSheetProps) {
  const now = useNow();
  const earliestDate = getEarliestMoveDate(dose, now);
  const [pickedDate, setPickedDate] = useState<LocalDate>(addDays(dose.date, 1));
  const [scope, setScope] = useState<MoveScope>('single');
  const date = pickedDate < earliestDate ? earliestDate : pickedDate;
  const intervalDays = getMovableInterval(schedules, dose, date, now);

  return (
    <Sheet title="予定の日を変える" onClose={onClose}>
      <DateTimeField
        label="新しい予定日"
        mode="date"
        value={toInstant(date)}
        minimumDate={toInstant(earliestDate)}
        onChange={(value) => setPickedDate(toLocalDate(value))}
      />
      {intervalDays !== undefined && (
        <RowGroup>
          <RadioRow
            title="この回だけ変える"
            subtitle="その次からの予定は変わりません"
            isChecked={scope === 'single'}
            onChange={() => setScope('single')}
          />
          <RadioRow
            title="このあとの予定も変える"
            subtitle={`その次は${formatDay(addDays(date, intervalDays))}になります`}
            isChecked={scope === 'series'}
            onChange={() => setScope('series')}
          />
        </RowGroup>
      )}
      <Button label="予定を変更する" onPress={() => onMove(date, scope)} />
    </Sheet>
  );
}

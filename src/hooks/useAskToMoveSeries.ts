import { formatDay } from '../domain/dateFormat';
import { addDays, type LocalDate } from '../domain/dates';
import { getMovableInterval, moveSeries } from '../domain/doses/doseMoves';
import type { Dose } from '../domain/doses/doses';
import type { RecordChanges } from '../domain/doses/scheduleChanges';
import { requestConfirmation } from '../stores/confirmationStore';
import { useTreatmentWriter } from './useTreatment';

/** Returns the function that asks whether later infusions follow those given on another `date`. */
export function useAskToMoveSeries() {
  const { getContext, readSchedules } = useTreatmentWriter();
  return async (doses: Dose[], date: LocalDate): Promise<RecordChanges[]> => {
    const schedules = await readSchedules();
    const getInterval = (dose: Dose) => getMovableInterval(schedules, dose, date, getContext().now);
    const shiftedDoses = doses.filter((dose) => dose.date !== date && getInterval(dose));
    const intervalDays = shiftedDoses[0] && getInterval(shiftedDoses[0]);
    if (!intervalDays) return [];
    const isConfirmed = await requestConfirmation({
      title: '次回からの予定も変えますか？',
      message: `予定と違う日の点滴です。この日から${intervalDays}日ごとにすると、次回は${formatDay(addDays(date, intervalDays))}になります。`,
      confirmLabel: '次回からも変える',
      cancelLabel: '今回だけ',
    });
    if (!isConfirmed) return [];
    return shiftedDoses.map((dose) =>
      moveSeries(schedules, { ...dose, status: 'taken' }, date, getContext()),
    );
  };
}

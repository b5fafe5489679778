import { formatShortDay } from '../domain/dateFormat';
import { toLocalDate, type LocalDate } from '../domain/dates';
import {
  answerDose,
  moveDose,
  recordUnscheduledDose,
  type DoseAnswer,
} from '../domain/doses/doseLogs';
import { getMovableInterval, getMovedTime, moveSeries } from '../domain/doses/doseMoves';
import type { Dose } from '../domain/doses/doses';
import { mergeChanges } from '../domain/doses/scheduleChanges';
import type { Medication } from '../domain/records';
import { useAction } from './useAction';
import { useAskToMoveSeries } from './useAskToMoveSeries';
import { useTreatmentWriter } from './useTreatment';

const describeDoses = (doses: readonly Dose[]) =>
  doses.length === 1 ? doses[0]?.medication.name : `${doses.length}件のお薬`;

/** Returns the function that answers `doses`. It rejects when the write fails. */
export function useAnswerDoses() {
  const { getContext, saveChanges } = useTreatmentWriter();
  const askToMoveSeries = useAskToMoveSeries();

  return async (doses: Dose[], answer: DoseAnswer) => {
    const { now } = getContext();
    const saved = doses.map((dose) => answerDose(dose, answer, now));
    const takenAt = saved[0]?.takenAt;
    const seriesChanges = takenAt ? await askToMoveSeries(doses, toLocalDate(takenAt)) : [];
    const verb = answer.status === 'taken' ? '記録しました' : 'スキップしました';
    await saveChanges(
      mergeChanges([{ saved, deleted: [] }, ...seriesChanges]),
      `${describeDoses(doses)}を${verb}`,
    );
  };
}

export function useTakeDoses() {
  const answerDoses = useAnswerDoses();
  return useAction((doses: Dose[]) => answerDoses(doses, { status: 'taken' }));
}

/** Returns the function that records a dose outside the schedule. It rejects when the write fails. */
export function useRecordUnscheduledDose() {
  const { getContext, saveChanges } = useTreatmentWriter();
  return (medication: Medication, answer?: DoseAnswer) => {
    const { now, createId } = getContext();
    const recording = { ...answer, medication, takenAt: answer?.takenAt ?? now };
    const saved = [recordUnscheduledDose(recording, now, createId)];
    return saveChanges({ saved, deleted: [] }, `${medication.name}を記録しました`);
  };
}

export type MoveScope = 'single' | 'series';

export function useMoveDoses(doses: Dose[], onMoved: () => void) {
  const { getContext, readSchedules, saveChanges } = useTreatmentWriter();
  return useAction(async (date: LocalDate, scope: MoveScope) => {
    const schedules = await readSchedules();
    const context = getContext();
    const changes = doses.map((dose) =>
      scope === 'series' && getMovableInterval(schedules, dose, date, context.now)
        ? moveSeries(schedules, dose, date, context)
        : { saved: [moveDose(dose, getMovedTime(dose, date))], deleted: [] },
    );
    await saveChanges(mergeChanges(changes), `予定を${formatShortDay(date)}に変更しました`);
    onMoved();
  });
}

import {
  clearLog,
  editLog,
  parseDoseInput,
  parseNewDoseInput,
  toDoseInput,
  type NewDoseInput,
} from '../domain/doses/doseInput';
import { findNearestDose, getMatchRange } from '../domain/doses/doseLogs';
import type { DoseLog, Medication } from '../domain/records';
import { readTreatment } from '../services/queries/treatment';
import { DELETION_FAILURE_MESSAGE, useAction } from './useAction';
import { useNow } from './useClock';
import { useAnswerDoses, useRecordUnscheduledDose } from './useDoseActions';
import { useForm } from './useForm';
import { useRuntime } from './useRuntime';
import { useTreatment, useTreatmentWriter } from './useTreatment';

export function useDoseLogForm(log: DoseLog) {
  const { saveChanges } = useTreatmentWriter();
  const form = useForm({
    initialValues: toDoseInput(log, useNow()),
    parse: parseDoseInput,
    save: (answer) =>
      saveChanges({ saved: [editLog(log, answer)], deleted: [] }, '記録を保存しました'),
  });
  const deletion = useAction(async () => {
    await saveChanges(clearLog(log), '記録を削除しました');
    form.complete();
  }, DELETION_FAILURE_MESSAGE);
  return { ...form, deleteRecord: deletion.run };
}

/** A form that records a dose of one of `medications` at any past time. */
export function useNewDoseForm(medications: Medication[], defaultTime: Date) {
  const now = useNow();
  const { recordStore, clock } = useRuntime();
  const answerDoses = useAnswerDoses();
  const recordUnscheduledDose = useRecordUnscheduledDose();
  const initialValues: NewDoseInput = {
    medicationId: medications.length === 1 ? medications[0]?.id : undefined,
    takenAt: defaultTime,
    note: '',
    isExtra: false,
  };

  const form = useForm({
    initialValues,
    parse: (values, time) => parseNewDoseInput(values, medications, time),
    save: async ({ medication, isExtra, ...fields }) => {
      const answer = { ...fields, status: 'taken' } as const;
      const range = getMatchRange(answer.takenAt);
      const treatment = await readTreatment(recordStore, medication.profileId, range);
      const dose = !isExtra && findNearestDose(treatment, medication, answer.takenAt, clock.now());
      await (dose ? answerDoses([dose], answer) : recordUnscheduledDose(medication, answer));
    },
  });

  const { medicationId, takenAt } = form.values;
  const medication = medications.find(({ id }) => id === medicationId);
  const treatment = useTreatment(getMatchRange(takenAt)).data;
  return {
    ...form,
    medication,
    nearestDose: treatment && medication && findNearestDose(treatment, medication, takenAt, now),
    selectMedication({ id }: Medication) {
      if (id === medicationId) return;
      form.setValue('dosePerTake', undefined);
      form.setValue('isExtra', false);
      form.setValue('medicationId', id);
    },
  };
}

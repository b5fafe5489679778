import { stopMedication } from '../domain/doses/scheduleChanges';
import type { Medication } from '../domain/records';
import { readMedicineRecords } from '../services/queries/treatment';
import { requestConfirmation } from '../stores/confirmationStore';
import { DELETION_FAILURE_MESSAGE, useAction } from './useAction';
import { useEnableAlarms } from './useEnableAlarms';
import { goBack } from './useLeaveGuard';
import { useRuntime } from './useRuntime';
import { useTreatmentWriter } from './useTreatment';

export function useMedicineActions(medication: Medication) {
  const { recordStore } = useRuntime();
  const { getContext, readSchedules, saveChanges } = useTreatmentWriter();
  const enableAlarms = useEnableAlarms();

  const alarmChange = useAction(async (alarmOn: boolean) => {
    await recordStore.saveRecords([{ ...medication, alarmOn }]);
    if (alarmOn) await enableAlarms();
  });

  const stop = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'このお薬を終了しますか？',
      message: 'このあとの予定とアラームがなくなります。これまでの記録は残ります。',
      confirmLabel: '終了する',
    });
    if (!isConfirmed) return;
    const changes = stopMedication(await readSchedules(), medication, getContext());
    await saveChanges(changes, `${medication.name}を終了しました`);
    goBack();
  });

  const deletion = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'このお薬を削除しますか？',
      message:
        'これまでの記録も消え、レポートにも載らなくなります。まちがえて登録したときにお使いください。',
      confirmLabel: '削除する',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const deleted = [medication, ...(await readMedicineRecords(recordStore, medication))];
    await saveChanges({ saved: [], deleted }, `${medication.name}を削除しました`);
    goBack();
  }, DELETION_FAILURE_MESSAGE);

  return { setAlarm: alarmChange.run, stopMedicine: stop.run, deleteMedicine: deletion.run };
}

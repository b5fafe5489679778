import { router } from 'expo-router';
import type { DoseLog, Medication } from '../../domain/records';
import { toRecordParams } from '../../hooks/useRecordParams';

export const openMedicine = ({ id }: Medication) =>
  router.push({ pathname: '/medicine/detail', params: { id } });

export const openDoses = (profileId: string, doses: readonly { id: string }[]) =>
  router.push({
    pathname: '/dose/take',
    params: { profileId, doseIds: doses.map((dose) => dose.id).join(',') },
  });

export const openDoseLog = (log: DoseLog) =>
  router.push({ pathname: '/dose/record', params: toRecordParams(log) });

import { router } from 'expo-router';
import type { Visit } from '../../domain/records';
import { toRecordParams } from '../../hooks/useRecordParams';

export const openVisit = (visit: Visit) =>
  router.push({ pathname: '/visit/detail', params: { id: visit.id } });

export const openVisitForm = (visit: Visit) =>
  router.push({ pathname: '/visit/edit', params: toRecordParams(visit) });

export const openCompletionForm = (visit: Visit) =>
  router.push({ pathname: '/visit/complete', params: toRecordParams(visit) });

export const openVisitReport = () => router.push('/report');

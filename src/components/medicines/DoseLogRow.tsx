import { formatShortDay, formatTime } from '../../domain/dateFormat';
import { HOUR_MS, toLocalDate } from '../../domain/dates';
import { getStatusLabel } from '../../domain/medicines/medication';
import { formatAmount } from '../../domain/medicines/regimenText';
import type { DoseLog, Medication } from '../../domain/records';
import { useIsNarrow } from '../../hooks/useFontScale';
import { TimelineRow } from '../ui/TimelineRow';
import { openDoseLog } from './doseRoutes';
import { DoseStatusBadge } from './DoseStatusBadge';
import { routeIcons } from './medicineIcons';

interface DoseLogRowProps {
  log: DoseLog;
  medication: Medication;
  at: string;
}

export function DoseLogRow({ log, medication: { name, route }, at }: DoseLogRowProps) {
  const isNarrow = useIsNarrow();
  const status = getStatusLabel(log.status, route);
  const dueAt = log.rescheduledAt ?? log.scheduledAt;
  const isOffSchedule = dueAt && Math.abs(Date.parse(at) - Date.parse(dueAt)) >= HOUR_MS;
  const occurrence =
    isOffSchedule &&
    `${toLocalDate(dueAt) === toLocalDate(at) ? formatTime(dueAt) : formatShortDay(toLocalDate(dueAt))}の分`;
  return (
    <TimelineRow
      at={at}
      icon={routeIcons[route]}
      tone="medicine"
      title={name}
      subtitle={[isNarrow && status, occurrence, formatAmount(log), log.note]
        .filter(Boolean)
        .join('・')}
      trailing={!isNarrow && <DoseStatusBadge status={log.status} route={route} />}
      onPress={() => openDoseLog(log)}
    />
  );
}

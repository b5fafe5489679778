import { router, type Href } from 'expo-router';
import { formatRelativeDateTime } from '../../domain/dateFormat';
import type { LocalDate } from '../../domain/dates';
import {
  getRecordTimes,
  type EntityType,
  type LiveRecord,
  type SyncRecord,
} from '../../domain/records';
import { useToday } from '../../hooks/useClock';
import { useUpdatePreferences } from '../../hooks/usePreferences';
import { useProfiles } from '../../hooks/useProfiles';
import { toRecordParams } from '../../hooks/useRecordParams';
import { ListRow, type ListRowProps } from '../ui/ListRow';

const headings: Record<EntityType, Pick<ListRowProps, 'title' | 'icon' | 'tone'>> = {
  profile: { title: 'プロフィール', icon: 'account', tone: 'primary' },
  symptomType: { title: '追加した症状', icon: 'hand-back-right', tone: 'symptom' },
  symptomEntry: { title: '症状', icon: 'hand-back-right', tone: 'symptom' },
  diaryNote: { title: '日記', icon: 'notebook-edit', tone: 'primary' },
  medication: { title: 'お薬', icon: 'pill', tone: 'medicine' },
  doseSchedule: { title: 'お薬の予定', icon: 'pill', tone: 'medicine' },
  doseLog: { title: 'お薬の記録', icon: 'pill', tone: 'medicine' },
  meal: { title: '食事', icon: 'silverware-fork-knife', tone: 'meal' },
  visit: { title: '通院', icon: 'hospital-building', tone: 'visit' },
  vitalReading: { title: 'バイタル', icon: 'heart-pulse', tone: 'vital' },
  report: { title: '診察レポート', icon: 'file-chart-outline', tone: 'primary' },
};

/** The screen on which `record` can be seen and edited. */
function getRecordLink(record: LiveRecord): Href {
  const params = toRecordParams(record);
  switch (record.entityType) {
    case 'profile':
      return { pathname: '/profiles/edit', params };
    case 'symptomType':
      return '/symptom-types';
    case 'symptomEntry':
      return { pathname: '/symptom-entry', params };
    case 'diaryNote':
      return { pathname: '/diary-note', params };
    case 'medication':
      return { pathname: '/medicine/detail', params: { id: record.id } };
    case 'doseSchedule':
      return { pathname: '/medicine/detail', params: { id: record.medicationId } };
    case 'doseLog':
      return { pathname: '/dose/record', params };
    case 'meal':
      return { pathname: '/meal/edit', params };
    case 'visit':
      return { pathname: '/visit/detail', params: { id: record.id } };
    case 'vitalReading':
      return { pathname: '/vital-entry', params };
    case 'report':
      return '/report/history';
  }
}

function describeRecord(record: SyncRecord, today: LocalDate) {
  if (record.deleted) return '削除済み';
  switch (record.entityType) {
    case 'profile':
      return record.displayName;
    case 'symptomType':
      return record.labelJa;
    case 'medication':
      return record.name;
    case 'visit':
      return record.facility;
    default:
      return formatRelativeDateTime(getRecordTimes(record)[0] ?? record.updatedAt, today);
  }
}

/** A record of any type and profile. Opening it makes its profile the active one. */
export function SyncRecordRow({ record }: { record: SyncRecord }) {
  const today = useToday();
  const updatePreferences = useUpdatePreferences();
  const owner = useProfiles().profiles.find(
    ({ id }) => 'profileId' in record && record.profileId === id,
  );

  function openRecord(liveRecord: LiveRecord) {
    if (owner) updatePreferences({ activeProfileId: owner.id });
    router.push(getRecordLink(liveRecord));
  }

  return (
    <ListRow
      {...headings[record.entityType]}
      subtitle={[owner?.displayName, describeRecord(record, today)].filter(Boolean).join('・')}
      onPress={record.deleted ? undefined : () => openRecord(record)}
    />
  );
}

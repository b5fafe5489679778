import { router } from 'expo-router';
import { describeDiaryNote } from '../../domain/diary';
import type { DiaryNote } from '../../domain/records';
import { toRecordParams } from '../../hooks/useRecordParams';
import { TimelineRow } from '../ui/TimelineRow';

const categoryIcons = { general: 'notebook-edit', exercise: 'walk', sleep: 'power-sleep' } as const;

export function DiaryRow({ note }: { note: DiaryNote }) {
  return (
    <TimelineRow
      at={note.at}
      icon={categoryIcons[note.category]}
      tone="primary"
      title={describeDiaryNote(note)}
      subtitle={note.text}
      onPress={() => router.push({ pathname: '/diary-note', params: toRecordParams(note) })}
    />
  );
}

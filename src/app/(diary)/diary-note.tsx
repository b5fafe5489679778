import { RecordLoader } from '../../components/layout/RecordLoader';
import { DiaryForm } from '../../components/diary/DiaryForm';

export default function DiaryNoteRoute() {
  return (
    <RecordLoader entityType="diaryNote" title="日記">
      {(note) => <DiaryForm note={note} />}
    </RecordLoader>
  );
}

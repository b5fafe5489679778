import type { SyncRecord } from '../../domain/records';
import { useDismissConflicts } from '../../hooks/useSync';
import { getRecordId } from '../../services/sync/recordIdentity';
import type { SyncSummary } from '../../services/sync/syncSummary';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Section } from '../ui/Section';
import { SyncRecordRow } from './SyncRecordRow';

export function SyncReview({ summary: { invalidRecords, conflicts } }: { summary: SyncSummary }) {
  const dismissal = useDismissConflicts();
  if (invalidRecords.length === 0 && conflicts.length === 0) {
    return (
      <EmptyState
        icon="cloud-check-outline"
        title="確認が必要な記録はありません"
        message="記録は自動的に同期します。"
      />
    );
  }
  return (
    <>
      {invalidRecords.length > 0 && (
        <Section title="送信できない記録" hint={`${invalidRecords.length}件`}>
          <AppText variant="secondary" isMuted>
            サーバーが受け付けない内容が含まれているため、この端末にだけ保存されています。開いて保存し直すと、もう一度送信します。
          </AppText>
          <RecordList records={invalidRecords} />
        </Section>
      )}
      {conflicts.length > 0 && (
        <Section title="重なった変更" hint={`${conflicts.length}件`}>
          <AppText variant="secondary" isMuted>
            ほかの端末でも変更されていたため、あとから変更された内容を残しました。
          </AppText>
          <RecordList records={conflicts} />
          <Button label="確認しました" variant="outline" onPress={() => dismissal.run(conflicts)} />
        </Section>
      )}
    </>
  );
}

function RecordList({ records }: { records: SyncRecord[] }) {
  return (
    <RowGroup>
      {records.map((record) => (
        <SyncRecordRow key={getRecordId(record)} record={record} />
      ))}
    </RowGroup>
  );
}

import { useState } from 'react';
import { formatDay, formatMonthDay } from '../../domain/dateFormat';
import { toLocalDate } from '../../domain/dates';
import type { Report } from '../../domain/records';
import { reportSectionLabels, reportSections } from '../../domain/reportOptions';
import { useToday } from '../../hooks/useClock';
import { goBack } from '../../hooks/useLeaveGuard';
import { usePastReportActions } from '../../hooks/useReportFiles';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

const formatRange = ({ from, to }: Report) => `${formatMonthDay(from)} 〜 ${formatMonthDay(to)}`;

const describeSections = ({ sections }: Report) =>
  reportSections
    .filter((section) => sections.includes(section))
    .map((section) => reportSectionLabels[section])
    .join('・');

export function PastReportList({ reports }: { reports: Report[] }) {
  const today = useToday();
  const [openId, setOpenId] = useState<string>();
  const openReport = reports.find(({ id }) => id === openId);
  if (reports.length === 0) {
    return (
      <EmptyState
        icon="file-chart-outline"
        title="レポートはまだありません"
        message={'PDFを作ると、ここから\nもう一度開いたり共有したりできます。'}
      >
        <Button label="レポートを作る" variant="outline" onPress={goBack} />
      </EmptyState>
    );
  }
  return (
    <>
      <RowGroup>
        {reports.map((report) => (
          <ListRow
            key={report.id}
            icon="file-chart-outline"
            tone="primary"
            title={formatRange(report)}
            subtitle={`${formatDay(toLocalDate(report.createdAt), today)}に作成`}
            onPress={() => setOpenId(report.id)}
          />
        ))}
      </RowGroup>
      <AppText variant="secondary" isMuted>
        この端末にPDFが残っていないときは、同じ期間と設定で、いまの記録から作り直します。
      </AppText>
      {openReport && <PastReportSheet report={openReport} onClose={() => setOpenId(undefined)} />}
    </>
  );
}

function PastReportSheet({ report, onClose }: { report: Report; onClose(): void }) {
  const { opening, deletion } = usePastReportActions(report);
  return (
    <Sheet title={formatRange(report)} onClose={onClose}>
      <AppText variant="secondary" isMuted>
        {describeSections(report)}
        {report.includesNotes && '・メモと日記の全文'}
      </AppText>
      <Button
        label="もう一度共有する"
        icon="share-variant"
        isBusy={opening.isRunning}
        onPress={() => opening.run('share')}
      />
      <Button
        label="PDFを開く・印刷する"
        icon="printer-outline"
        variant="outline"
        isDisabled={opening.isRunning}
        onPress={() => opening.run('print')}
      />
      <Button
        label="このレポートを削除"
        icon="trash-can-outline"
        variant="dangerText"
        isDisabled={opening.isRunning}
        onPress={() => deletion.run().then(onClose)}
      />
    </Sheet>
  );
}

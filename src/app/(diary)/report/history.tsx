import { StackScreen } from '../../../components/layout/StackScreen';
import { ActiveProfileChip } from '../../../components/profiles/ProfileChip';
import { PastReportList } from '../../../components/report/PastReportList';
import { QueryView } from '../../../components/ui/QueryView';
import { usePastReports } from '../../../hooks/useReportFiles';

export default function ReportHistoryRoute() {
  const query = usePastReports();
  return (
    <StackScreen title="過去のレポート" headerRight={<ActiveProfileChip />}>
      <QueryView query={query}>{(reports) => <PastReportList reports={reports} />}</QueryView>
    </StackScreen>
  );
}

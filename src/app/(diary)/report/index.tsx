import { router } from 'expo-router';
import { StackScreen } from '../../../components/layout/StackScreen';
import { SubmitFooter } from '../../../components/layout/SubmitFooter';
import { ProfileSwitcher } from '../../../components/profiles/ProfileSwitcher';
import { ContentSection } from '../../../components/report/ContentSection';
import { QuestionSection } from '../../../components/report/QuestionSection';
import { RangeSection } from '../../../components/report/RangeSection';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { QueryView } from '../../../components/ui/QueryView';
import { useReportCounts, useReportForm } from '../../../hooks/useReportForm';

export default function ReportRoute() {
  const form = useReportForm();
  const counts = useReportCounts(form.range).data;
  return (
    <StackScreen
      title="診察レポート"
      headerRight={<ProfileSwitcher />}
      footer={form.visitsQuery.data && <SubmitFooter form={form} label="プレビューを見る" />}
    >
      <QueryView query={form.visitsQuery}>
        {() => <RangeSection form={form} recordedDayCount={counts?.symptoms} />}
      </QueryView>
      <QuestionSection key={form.profileId} form={form} />
      <ContentSection form={form} counts={counts} />
      <RowGroup>
        <ListRow
          icon="history"
          title="過去のレポート"
          onPress={() => router.push('/report/history')}
        />
      </RowGroup>
    </StackScreen>
  );
}

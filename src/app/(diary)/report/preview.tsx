import { Redirect } from 'expo-router';
import { ReportPreview } from '../../../components/report/ReportPreview';
import { useReportStore } from '../../../stores/reportStore';

export default function ReportPreviewRoute() {
  const request = useReportStore((state) => state.request);
  return request ? <ReportPreview request={request} /> : <Redirect href="/report" />;
}

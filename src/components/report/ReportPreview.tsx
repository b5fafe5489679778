import { colors } from '../../constants/theme';
import type { ReportOptions } from '../../domain/reportOptions';
import { useReportPreview } from '../../hooks/useReportFiles';
import { useRuntime } from '../../hooks/useRuntime';
import { StackScreen } from '../layout/StackScreen';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { QueryView } from '../ui/QueryView';

export function ReportPreview({ request }: { request: { id: string; options: ReportOptions } }) {
  const { pdfPrinter } = useRuntime();
  const { htmlQuery, generation } = useReportPreview(request);
  const isReady = htmlQuery.data !== undefined;
  return (
    <StackScreen
      title="プレビュー"
      isFixed={isReady}
      headerRight={
        <IconButton
          icon="printer-outline"
          label="印刷する"
          color={colors.onBrand}
          isDisabled={!isReady || generation.isRunning}
          onPress={() => generation.run('print')}
        />
      }
      footer={
        <Button
          label="PDFを作って共有する"
          icon="share-variant"
          isDisabled={!isReady}
          isBusy={generation.isRunning}
          onPress={() => generation.run('share')}
        />
      }
    >
      <QueryView query={htmlQuery}>{(html) => <pdfPrinter.Preview html={html} />}</QueryView>
    </StackScreen>
  );
}

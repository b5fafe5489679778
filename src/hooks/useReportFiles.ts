import { useEffect } from 'react';
import { sortBy } from '../domain/collections';
import type { Draft, Report } from '../domain/records';
import type { ReportOptions } from '../domain/reportOptions';
import {
  ensureReportFile,
  loadReportHtml,
  removeDeletedReportFiles,
  removeOrphanedReportFiles,
} from '../services/reports/reportFiles';
import { useReportStore } from '../stores/reportStore';
import { showToast } from '../stores/toastStore';
import { DELETION_FAILURE_MESSAGE, useAction } from './useAction';
import { useActiveProfile } from './useProfiles';
import { useRuntime } from './useRuntime';
import { useStoreQuery, useStoreSnapshot } from './useStoreQuery';

export type ReportOutput = 'share' | 'print';

const PDF_FAILURE_MESSAGE =
  'PDFを作れませんでした。端末の空き容量を確かめて、もう一度お試しください';

function useOpenOutput() {
  const { shareSheet, pdfPrinter } = useRuntime();
  return (output: ReportOutput, uri: string) =>
    output === 'share' ? shareSheet.sharePdf(uri) : pdfPrinter.openPrintDialog(uri);
}

/** The previewed HTML, and the action that prints that same HTML and adds it to the past reports. */
export function useReportPreview({ id, options }: { id: string; options: ReportOptions }) {
  const runtime = useRuntime();
  const profile = useActiveProfile();
  const openOutput = useOpenOutput();
  const htmlQuery = useStoreSnapshot(['reportHtml', id], () =>
    loadReportHtml(runtime, profile, options),
  );

  const generation = useAction(async (output: ReportOutput) => {
    const createdAt = runtime.clock.now().toISOString();
    const report: Draft<Report> = {
      entityType: 'report',
      id,
      profileId: profile.id,
      createdAt,
      ...options,
    };
    const uri = await ensureReportFile(runtime, profile, report, htmlQuery.data);
    await runtime.recordStore.saveRecords([report]);
    useReportStore.setState(({ savedQuestions = [] }) => ({
      savedQuestions: [...savedQuestions, ...options.questions],
    }));
    await openOutput(output, uri);
  }, PDF_FAILURE_MESSAGE);

  return { htmlQuery, generation };
}

/** Newest first. */
export function usePastReports() {
  const profileId = useActiveProfile().id;
  return useStoreQuery(['reports', profileId], async (store) =>
    sortBy(await store.readCollection('report', profileId), (report) => report.createdAt).reverse(),
  );
}

export function usePastReportActions(report: Report) {
  const runtime = useRuntime();
  const profile = useActiveProfile();
  const openOutput = useOpenOutput();
  const opening = useAction(
    async (output: ReportOutput) =>
      openOutput(output, await ensureReportFile(runtime, profile, report)),
    PDF_FAILURE_MESSAGE,
  );
  const deletion = useAction(async () => {
    await runtime.recordStore.deleteRecords([report]);
    showToast('レポートを削除しました', () => runtime.recordStore.saveRecords([report]));
  }, DELETION_FAILURE_MESSAGE);
  return { opening, deletion };
}

export function useReportFileCleanup() {
  const runtime = useRuntime();
  useEffect(() => {
    const reportFailure = () => showToast('PDFのファイルを削除できませんでした');
    removeOrphanedReportFiles(runtime).catch(reportFailure);
    return runtime.recordStore.subscribe((changedRecords) => {
      removeDeletedReportFiles(runtime, changedRecords).catch(reportFailure);
    });
  }, [runtime]);
}

import { create } from 'zustand';
import type { ReportOptions } from '../domain/reportOptions';

interface ReportState {
  /** The options that the preview shows, with the id that the report gets when it is generated. */
  request?: { id: string; options: ReportOptions };
  /** The questions of the reports generated since launch. Leaving the form does not lose those. */
  savedQuestions?: string[];
}

export const useReportStore = create<ReportState>(() => ({}));

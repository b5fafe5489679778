import { router } from 'expo-router';
import { getRangeEndingOn, type DateRange } from '../domain/dates';
import {
  defaultReportContent,
  getRangeSinceLastVisit,
  parseReportOptions,
  parseReportRange,
  reportSections,
  type RangePreset,
  type ReportOptions,
} from '../domain/reportOptions';
import { getReportData } from '../report/reportData';
import { readReportRecords } from '../services/queries/report';
import { useReportStore } from '../stores/reportStore';
import { useToday } from './useClock';
import { useForm } from './useForm';
import { useLeaveGuard } from './useLeaveGuard';
import { useActiveProfile } from './useProfiles';
import { useRuntime } from './useRuntime';
import { useStoreQuery } from './useStoreQuery';
import { useVisits } from './useVisits';

interface ReportInput extends Omit<ReportOptions, 'questions'> {
  /** Switching the profile neither loses a question nor puts it in another person's report. */
  questionsByProfileId: Record<string, string[]>;
  /** `from` and `to` apply only when this is `custom`. */
  preset: RangePreset;
}

export function useReportForm() {
  const { createId } = useRuntime();
  const profileId = useActiveProfile().id;
  const today = useToday();
  const visitsQuery = useVisits();
  const rangeSinceLastVisit = getRangeSinceLastVisit(visitsQuery.data ?? [], today);
  const last30Days = getRangeEndingOn(today, 30);

  const getRange = ({ preset, from, to }: ReportInput): DateRange =>
    ({
      sinceLastVisit: rangeSinceLastVisit ?? last30Days,
      last30Days,
      last90Days: getRangeEndingOn(today, 90),
      custom: { from, to },
    })[preset];

  const form = useForm<ReportInput, ReportOptions>({
    initialValues: {
      ...defaultReportContent,
      ...last30Days,
      preset: 'sinceLastVisit',
      questionsByProfileId: {},
    },
    parse: (input) => {
      const { preset: _preset, questionsByProfileId, ...options } = input;
      return parseReportOptions({
        ...options,
        questions: questionsByProfileId[profileId] ?? [],
        ...getRange(input),
      });
    },
    save: async (options) => {
      useReportStore.setState({ request: { id: createId(), options } });
      router.push('/report/preview');
      return false;
    },
  });

  const { questionsByProfileId } = form.values;
  const savedQuestions = useReportStore((state) => state.savedQuestions);
  useLeaveGuard(
    Object.values(questionsByProfileId)
      .flat()
      .map((question) => question.trim())
      .some((question) => question && !savedQuestions?.includes(question)),
  );

  const hasLastVisit = rangeSinceLastVisit !== undefined;
  const preset =
    form.values.preset === 'sinceLastVisit' && !hasLastVisit ? 'last30Days' : form.values.preset;
  return {
    ...form,
    visitsQuery,
    range: getRange(form.values),
    preset,
    hasLastVisit,
    profileId,
    questions: questionsByProfileId[profileId] ?? [],
    setQuestions: (questions: string[]) =>
      form.setValue('questionsByProfileId', { ...questionsByProfileId, [profileId]: questions }),
  };
}

export type ReportForm = ReturnType<typeof useReportForm>;

/** How much each section would hold. A range that the report rejects has no counts. */
export function useReportCounts(range: DateRange) {
  const { clock } = useRuntime();
  const profile = useActiveProfile();
  return useStoreQuery(['reportCounts', profile.id, range], async (store) => {
    if (parseReportRange(range).error) return {};
    const options = { ...defaultReportContent, ...range, sections: reportSections };
    const data = getReportData(
      await readReportRecords(store, profile, range),
      options,
      clock.now(),
    );
    return {
      symptoms: data.symptoms?.recordedDates.length,
      medicines: data.medicines?.medicines.length,
      vitals: data.vitals?.readings.length,
      meals: data.meals?.days.length,
      visits: data.visits?.length,
    };
  });
}

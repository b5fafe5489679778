import { toggleItem } from '../../domain/collections';
import {
  reportSectionLabels,
  reportSections,
  type ReportSection,
} from '../../domain/reportOptions';
import type { ReportForm } from '../../hooks/useReportForm';
import { RowGroup } from '../ui/Card';
import { FieldError } from '../ui/FieldError';
import { Section } from '../ui/Section';
import { CheckboxRow, SwitchRow } from '../ui/ToggleRows';

const sectionRows = {
  symptoms: { icon: 'hand-back-right', tone: 'symptom', countUnit: '日分' },
  medicines: { icon: 'pill', tone: 'medicine', countUnit: '種類' },
  vitals: { icon: 'heart-pulse', tone: 'vital', countUnit: '件' },
  meals: { icon: 'silverware-fork-knife', tone: 'meal', countUnit: '日分' },
  visits: { icon: 'hospital-building', tone: 'visit', countUnit: '件' },
} as const;

const switchRows = [
  { name: 'includesDiagnosis', title: '診断の有無', subtitle: '1ページ目に病名をのせます' },
  {
    name: 'includesAllVitals',
    title: 'バイタルの全記録',
    subtitle: '血圧手帳の形で最後につけます',
  },
  {
    name: 'includesNotes',
    title: 'メモと日記の全文',
    subtitle: '渡す相手に合わせて選んでください',
  },
] as const;

interface ContentSectionProps {
  form: ReportForm;
  counts: Partial<Record<ReportSection, number>> | undefined;
}

export function ContentSection({
  form: { values, errors, setValue },
  counts,
}: ContentSectionProps) {
  return (
    <>
      <Section title="のせる内容">
        <RowGroup>
          {reportSections.map((section) => {
            const { countUnit, ...row } = sectionRows[section];
            const count = counts?.[section];
            return (
              <CheckboxRow
                key={section}
                {...row}
                title={reportSectionLabels[section]}
                value={count === undefined ? undefined : `${count}${countUnit}`}
                isChecked={values.sections.includes(section)}
                onChange={() => setValue('sections', toggleItem(values.sections, section))}
              />
            );
          })}
        </RowGroup>
        <FieldError message={errors.sections} />
      </Section>
      <Section title="くわしい設定">
        <RowGroup>
          {switchRows.map(({ name, ...row }) => (
            <SwitchRow
              key={name}
              {...row}
              isChecked={values[name]}
              onChange={(isChecked) => setValue(name, isChecked)}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

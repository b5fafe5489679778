import { formatWeekday, getDayOfMonth } from '../../domain/dateFormat';
import {
  countDays,
  listDates,
  listWeeks,
  type DateRange,
  type LocalDate,
} from '../../domain/dates';
import { formatDecimal, getMean } from '../../domain/numbers';
import type { DailyValue } from '../../domain/statistics/symptoms';
import type { Symptom } from '../../domain/symptoms/symptomTypes';
import { createParagraph, joinLines, type Block, type Section } from '../layout/blocks';
import { markup, type HtmlChild } from '../layout/html';
import { CELL_PADDING, CONTENT_WIDTH, LINE_HEIGHT, ROW_SPACING } from '../layout/metrics';
import { wrapItems } from '../layout/wrapText';
import type { ReportData, SymptomData } from '../reportData';

const MAX_DAILY_COLUMN_COUNT = 31;
const MIN_LABEL_WIDTH = 171;
const MAX_LABEL_WIDTH = 250;
const MAX_CELL_WIDTH = 64;
const HEADER_HEIGHT = 46;
/** Darker for a higher severity, which stays readable in grayscale. */
const SEVERITY_FILLS = [
  '#FFFFFF',
  '#EDF0F4',
  '#E2E7ED',
  '#D5DCE5',
  '#C5CFDB',
  '#B3BFCF',
  '#A0AFC2',
  '#5B6F89',
  '#465B77',
  '#334863',
  '#22364F',
];
const MIN_DARK_SEVERITY = 7;

/** One day or one week. */
interface GridColumn {
  dates: LocalDate[];
  recordedDayCount: number;
}

const createCell = (content: HtmlChild, className = '') =>
  markup`<td class="day ${className}">${content}</td>`;

const createBlankCell = ({ recordedDayCount }: GridColumn) =>
  recordedDayCount === 0 ? createCell('／', 'unrecorded') : createCell('');

const createSeverityCell = (severity: number) =>
  markup`<td class="day" style="background:${SEVERITY_FILLS[severity]}${severity >= MIN_DARK_SEVERITY && ';color:#fff;font-weight:700'}">${severity}</td>`;

function createValueCells(
  columns: GridColumn[],
  dailyValues: DailyValue[],
  createValueCell: (values: number[]) => HtmlChild,
) {
  const valuesByDate = new Map(dailyValues.map(({ date, value }) => [date, value]));
  return columns.map((column) => {
    const values = column.dates.flatMap((date) => valuesByDate.get(date) ?? []);
    return values.length === 0 ? createBlankCell(column) : createValueCell(values);
  });
}

function createHeader(
  periods: DateRange[],
  isWeekly: boolean,
  labelWidth: number,
  cellWidth: number,
): Block {
  const cells = periods.map(({ from }, index) => {
    const month = from.slice(5, 7);
    const monthLabel = periods[index - 1]?.from.slice(5, 7) === month ? '' : `${Number(month)}月`;
    const lines = [
      markup`<b>${monthLabel}</b>`,
      getDayOfMonth(from),
      isWeekly ? '〜' : formatWeekday(from),
    ];
    return markup`<th class="day" style="width:${cellWidth}px">${joinLines(lines)}</th>`;
  });
  return {
    height: HEADER_HEIGHT,
    html: markup`<thead class="grid"><tr style="height:${HEADER_HEIGHT}px"><th style="width:${labelWidth}px"></th>${cells}<th class="filler"></th></tr></thead>`,
  };
}

const listLabelParts = ({ label, clinicalTerm }: Symptom) =>
  clinicalTerm && clinicalTerm !== label
    ? [label, `（${clinicalTerm.replace('（', '・').replace('）', '')}）`]
    : [label];

/** Severities by symptom and day, or weekly maxima beyond 31 days. */
export function createSymptomGrid(
  { range, medicines }: ReportData,
  symptoms: SymptomData,
): Section {
  const isWeekly = countDays(range) > MAX_DAILY_COLUMN_COUNT;
  const periods = isWeekly
    ? listWeeks(range)
    : listDates(range).map((date) => ({ from: date, to: date }));
  const recordedDates = new Set(symptoms.recordedDates);
  const columns = periods.map(listDates).map((dates) => ({
    dates,
    recordedDayCount: dates.filter((date) => recordedDates.has(date)).length,
  }));
  const cellWidth = Math.min(
    Math.floor((CONTENT_WIDTH - MIN_LABEL_WIDTH) / columns.length),
    MAX_CELL_WIDTH,
  );
  const labelWidth = Math.min(CONTENT_WIDTH - cellWidth * columns.length, MAX_LABEL_WIDTH);
  const tableHeader = createHeader(periods, isWeekly, labelWidth, cellWidth);

  function createRow(labelParts: string[], cells: HtmlChild): Block {
    const lines = wrapItems(labelParts, '', labelWidth - 2 * CELL_PADDING);
    const height = lines.length * LINE_HEIGHT + ROW_SPACING;
    return {
      height,
      tableHeader,
      html: markup`<tr class="grid" style="height:${height}px"><td>${joinLines(lines)}</td>${cells}<td class="filler"></td></tr>`,
    };
  }

  const blocks: Block[] = [];
  const infusionDates = medicines?.infusions.dates ?? [];
  if (infusionDates.length > 0) {
    blocks.push(
      createRow(
        ['点滴'],
        columns.map(({ dates }) =>
          createCell(dates.some((date) => infusionDates.includes(date)) && '▼', 'treatment'),
        ),
      ),
    );
  }
  if (isWeekly || symptoms.summaries.length === 0) {
    blocks.push(
      createRow(
        ['記録した日数'],
        columns.map(({ recordedDayCount }) => createCell(recordedDayCount)),
      ),
    );
  }
  for (const { symptom, dailyValues } of symptoms.summaries) {
    blocks.push(
      createRow(
        listLabelParts(symptom),
        createValueCells(columns, dailyValues, (values) => createSeverityCell(Math.max(...values))),
      ),
    );
  }
  if (symptoms.mood.dailyValues.length > 0) {
    blocks.push(
      createRow(
        ['気分'],
        createValueCells(columns, symptoms.mood.dailyValues, (values) =>
          createCell(formatDecimal(getMean(values) ?? 0)),
        ),
      ),
    );
  }

  const unit = isWeekly ? '週' : '日';
  blocks.push(
    createParagraph(
      `／は記録のない${unit}、空欄はその項目を選ばなかった${unit}。気分は 1（とても悪い）〜 5（とてもよい）の、その${unit}の平均。`,
      'muted',
    ),
  );
  return {
    title: `${unit}ごとの症状`,
    note: `その${unit}の最大の強さ（0〜10）${isWeekly ? '。週は月曜から日曜' : ''}`,
    blocks,
  };
}

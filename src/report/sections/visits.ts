import { visitStatusLabels, visitTypeLabels } from '../../domain/visits/visitLabels';
import { formatDateTime } from '../format';
import { createEmptySection, type Section } from '../layout/blocks';
import { createTable } from '../layout/table';
import type { ReportData } from '../reportData';

const columns = [
  { label: '日時', width: 126 },
  { label: '種類', width: 80, className: 'bold' },
  { label: '医療機関・目的・メモ' },
];

const joinTexts = (texts: (string | false | undefined)[], separator = '\n') =>
  texts.filter(Boolean).join(separator);

export function createVisitSections({ visits }: ReportData): Section[] {
  if (!visits) return [];
  if (visits.length === 0) return [createEmptySection('通院')];
  const rows = visits.map(
    ({ startAt, visitType, status, facility, department, purpose, notes }) => [
      formatDateTime(startAt),
      joinTexts([visitTypeLabels[visitType], status !== 'done' && visitStatusLabels[status]]),
      joinTexts([joinTexts([facility, department, purpose && `（${purpose}）`], ' '), notes]),
    ],
  );
  return [{ title: '通院', blocks: createTable(columns, rows) }];
}

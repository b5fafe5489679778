import { visitStatusLabels, visitTypeLabels } from '../../domain/visits/visitLabels';
import { formatDateTime } from '../format';
import { createEmptySection, type Section } from '../layout/blocks';
import { createTable } from '../layout/table';
import type { ReportData } from '../reportData';

const columns = [
  { label: '日時', width: 130 },
  { label: '種類', width: 80, className: 'bold' },
  { label: '医療機関', width: 190 },
  { label: '目的とメモ' },
];

const joinTexts = (texts: (string | false | undefined)[]) => texts.filter(Boolean).join('\n');

export function createVisitSections({ visits }: ReportData): Section[] {
  if (!visits) return [];
  if (visits.length === 0) return [createEmptySection('通院')];
  const rows = visits.map((visit) => [
    formatDateTime(visit.startAt),
    joinTexts([
      visitTypeLabels[visit.visitType],
      visit.status !== 'done' && visitStatusLabels[visit.status],
    ]),
    joinTexts([visit.facility, visit.department]),
    joinTexts([visit.purpose, visit.notes]),
  ]);
  return [{ title: '通院', blocks: createTable(columns, rows) }];
}

import { toSearchKey } from '../catalog/searchKey';
import { sortBy } from '../collections';
import { toLocalDate, type LocalDate } from '../dates';
import type { Visit } from '../records';
import { formatVisitLocation } from './visitLabels';

const SUGGESTION_COUNT = 3;

const sortByStart = (visits: readonly Visit[]) => sortBy(visits, (visit) => visit.startAt);

/** A planned visit whose time has passed. The user has yet to complete or cancel it. */
const isOverdue = (visit: Visit, now: Date) =>
  visit.status === 'planned' && visit.startAt <= now.toISOString();

/** `upcoming` is soonest first. `overdue` and `past` (done or cancelled) are newest first. */
export function partitionVisits(visits: readonly Visit[], now: Date) {
  const planned = sortByStart(visits.filter(({ status }) => status === 'planned'));
  return {
    upcoming: planned.filter((visit) => !isOverdue(visit, now)),
    overdue: planned.filter((visit) => isOverdue(visit, now)).reverse(),
    past: sortByStart(visits.filter(({ status }) => status !== 'planned')).reverse(),
  };
}

/**
 * A visit stays the next one until its day ends, because the report is still needed in the waiting
 * room after the appointed time. `lastOverdue` is the latest planned visit of an earlier day.
 */
export function findHomeVisits(visits: readonly Visit[], today: LocalDate) {
  const planned = sortByStart(visits.filter(({ status }) => status === 'planned'));
  return {
    next: planned.find(({ startAt }) => toLocalDate(startAt) >= today),
    lastOverdue: planned.findLast(({ startAt }) => toLocalDate(startAt) < today),
  };
}

/** Returns the first planned visit after `visit` that has the same type, facility and department. */
export const findFollowUp = (visits: readonly Visit[], visit: Visit) =>
  sortByStart(visits).find(
    (other) =>
      other.status === 'planned' &&
      other.startAt > visit.startAt &&
      other.visitType === visit.visitType &&
      formatVisitLocation(other) === formatVisitLocation(visit),
  );

/** Returns the distinct `names` that contain `typedText`, or none once it equals one of them. */
function listCompletions(names: (string | undefined)[], typedText: string): string[] {
  const typedKey = toSearchKey(typedText);
  const distinctNames = [...new Set(names)].filter((name): name is string => !!name);
  if (distinctNames.includes(typedText)) return [];
  return distinctNames
    .filter((name) => toSearchKey(name).includes(typedKey))
    .slice(0, SUGGESTION_COUNT);
}

/** Latest first. */
export function suggestFacilities(visits: readonly Visit[], typedText: string): string[] {
  const latestFirst = sortByStart(visits).reverse();
  return listCompletions(
    latestFirst.map(({ facility }) => facility),
    typedText,
  );
}

/** The departments of `facility` come first, and then the others. Each group is latest first. */
export function suggestDepartments(visits: readonly Visit[], facility: string, typedText: string) {
  const latestFirst = sortByStart(visits).reverse();
  return listCompletions(
    sortBy(latestFirst, (visit) => (visit.facility === facility ? 0 : 1)).map(
      ({ department }) => department,
    ),
    typedText,
  );
}

import type { Visit } from '../../domain/records';

export const VisitTimelineRow = (_props: { visit: Visit }) => null;

import type { DoseLog, Medication } from '../../domain/records';

export const DoseLogRow = (_props: { log: DoseLog; medication: Medication; at: string }) => null;

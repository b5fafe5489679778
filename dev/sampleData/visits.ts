import type { Draft } from '../../src/domain/records';
import type { SamplePeriod } from './samplePeriod';

export const createVisitSamples = (_period: SamplePeriod): Draft[] => [];

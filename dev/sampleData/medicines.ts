import type { Draft } from '../../src/domain/records';
import type { SamplePeriod } from './samplePeriod';

export const createMedicineSamples = (_period: SamplePeriod): Draft[] => [];

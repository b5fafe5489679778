import type { Draft } from '../../src/domain/records';
import type { SamplePeriod } from './samplePeriod';

export const createMealSamples = (_period: SamplePeriod): Draft[] => [];

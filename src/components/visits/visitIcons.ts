import type { Visit } from '../../domain/records';
import type { IconName } from '../ui/Icon';

export const visitIcons: Record<Visit['visitType'], IconName> = {
  consultation: 'stethoscope',
  infusion: 'iv-bag',
  examination: 'test-tube',
  other: 'hospital-building',
};

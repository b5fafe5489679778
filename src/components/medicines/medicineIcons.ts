import type { Route } from '../../domain/medicines/medication';
import type { IconName } from '../ui/Icon';

export const routeIcons: Record<Route, IconName> = {
  oral: 'pill',
  infusion: 'iv-bag',
  injection: 'needle',
  topical: 'lotion-outline',
  other: 'medication',
};

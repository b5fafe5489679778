import type { Tone } from '../../constants/theme';
import type { DoseStatus } from '../../domain/doses/doses';
import { getStatusLabel, type Route } from '../../domain/medicines/medication';
import { Badge } from '../ui/Badge';

const statusTones: Record<DoseStatus, Tone> = {
  taken: 'primary',
  skipped: 'neutral',
  missed: 'meal',
  pending: 'medicine',
};

export function DoseStatusBadge({ status, route }: { status: DoseStatus; route: Route }) {
  return <Badge label={getStatusLabel(status, route)} tone={statusTones[status]} />;
}

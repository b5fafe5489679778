import type { LocalDate } from '../../domain/dates';

export const HomeDoseCard = (_props: { date: LocalDate }) => null;

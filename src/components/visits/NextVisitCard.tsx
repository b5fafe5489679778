export const NextVisitCard = () => null;

/** The wall behind the picture of each idea in the Workshop. */
export const ideaColors = {
  person: '#3F4A85',
  bird: '#EFDDB2',
  fourLegs: '#AFCFD6',
  face: '#3C6054',
  free: '#E9C4B6',
} as const;

/** A tape measure looks the same in both colour schemes. */
export const TAPE_COLORS = { blade: '#FACC15', ink: '#0B1120', pointer: '#DC2626', hook: '#8391A7' } as const;

/** The lime of a level's vial, in both colour schemes. */
export const BUBBLE_COLOR = '#BEF264';

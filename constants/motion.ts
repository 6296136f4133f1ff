export const durationsMs = { fast: 120, normal: 200, slow: 500, reward: 800 } as const;

/** The delay between the items of a group that appear one after another. */
export const STAGGER_MS = 60;

export const sheetSpring = { damping: 42, stiffness: 330, mass: 0.5 } as const;

export const pressedStyles = {
  button: { opacity: 0.7 },
  tile: { transform: [{ scale: 0.95 }] },
} as const;

/** Up to 450 ms between the taps of a double tap, plus the duration of the second tap. */
export const DOUBLE_TAP_WINDOW_MS = 550;

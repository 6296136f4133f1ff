export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 40 } as const;

export const radii = { small: 14, medium: 20, large: 24, pill: 999 } as const;

/** Heights that hold text are minimums. */
export const sizes = {
  touchTarget: 48,
  button: 52,
  iconButton: 44,
  smallButton: 36,
  tile: 60,
  navigationBar: 62,
  navigationDisc: 52,
  /** Limits a sheet or a notice. Screens use the whole width. */
  maxDialogWidth: 720,
} as const;

/** The sphere that stands in for an object that the content package no longer holds. */
export const NEUTRAL_SHAPE_RADIUS_M = 0.06;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const corner = {
  tight: 6,
  card: 16,
  panel: 16,
  sheet: 24,
  round: 999,
} as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** On a tablet or a computer, content keeps to a column of this width. */
export const COLUMN_WIDTH = 640;

/** Values for `boxShadow`. */
export const lift = {
  control: "0 1px 8px rgba(0, 0, 0, 0.06)",
  popover: "0 4px 20px rgba(0, 0, 0, 0.16)",
  sheet: "0 -2px 8px rgba(0, 0, 0, 0.1)",
} as const;

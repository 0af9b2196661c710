/** A press that strays no further than this is a tap. */
export const TOUCH_SLOP_PX = 6;
export const MOUSE_SLOP_PX = 4;

export const SNAP_REACH_PX = 8;

/** Half of the 44-point target that every planting and handle has, however small it is drawn. */
export const TARGET_RADIUS_PX = 22;

/** Handles stay this far inside the canvas, since Android takes swipes from both side edges. */
export const SCREEN_EDGE_PX = 30;

export const EDGE_PAN_ZONE_PX = 32;
export const EDGE_PAN_PX_PER_SECOND = 420;

/** Room around a fitted bed, for its timber and its measures. */
export const FIT_MARGIN_PX = 36;

/** So much of the bed always stays on the screen. */
export const MIN_VISIBLE_PX = 48;

export const MAX_PX_PER_CM = 24;
export const MIN_PX_PER_CM = 0.02;

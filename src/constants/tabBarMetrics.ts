export const TAB_BAR_HEIGHT = 66;
export const TAB_BAR_MIN_BOTTOM_OFFSET = 12;
export const MINI_PLAYER_HEIGHT = 60;
export const MINI_PLAYER_GAP = 8;

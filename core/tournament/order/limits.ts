export const MOST_ORDER_COURTS = 32;
export const MOST_ORDER_DAYS = 16;
export const MOST_ORDER_MATCHES = 2048;
export const SHORTEST_MATCH_MINUTES = 15;
export const LONGEST_MATCH_MINUTES = 240;
export const MINUTES_STEP = 5;

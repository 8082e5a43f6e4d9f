/** What a member saves. `percentOff` in core/money turns these into prices. */
export const PARTNER_DISCOUNT_PERCENT = 10;
export const LEAGUE_FEE_DISCOUNT_PERCENT = 25;

/** How much sooner members see a tournament whose organiser chose early access. */
export const EARLY_ACCESS_HOURS = 48;

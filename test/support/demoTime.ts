/** Tests see the demo city on this Saturday morning, so that its screens read the same in every run. */
export const DEMO_TIME = new Date('2027-01-09T10:00:00Z');

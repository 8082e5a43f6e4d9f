export { default as Court } from './CourtScreen';
export { default as CourtReviews } from './CourtReviewsScreen';
export { default as NewCourt } from './NewCourtScreen';
export { default as EditCourt } from './EditCourtScreen';
export { default as MyCourts } from './MyCourtsScreen';

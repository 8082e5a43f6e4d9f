import { MARK_SVG } from '@core/logo';

/** The drawing that the page's shell shows, so that nothing is fetched when Welcome takes over. */
export const mark = { uri: `data:image/svg+xml,${encodeURIComponent(MARK_SVG)}` };

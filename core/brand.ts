/** The five brand colours, shared by the app's theme, its icons and the server's public pages. */
export const BRAND = {
  court: '#0A4A38',
  ball: '#DDF247',
  mint: '#CFE8D8',
  page: '#F6FAF6',
  ink: '#14201A',
} as const;

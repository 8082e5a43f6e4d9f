/** The net behind the tabs, as both the app and the page's shell draw it. */
export const NET = { height: 104, tape: 7, sag: 26, mesh: 11 } as const;

export function netPaths(width: number, height: number): { cord: string; body: string } {
  const top = NET.tape / 2 + 1;
  const cord = `M-2 ${top}Q${width / 2} ${top + 2 * NET.sag} ${width + 2} ${top}`;
  return { cord, body: `${cord}V${height}H-2z` };
}

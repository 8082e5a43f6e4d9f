/** Park and Miller's generator, from -0.5 to 0.5. It is the same on every JavaScript engine. */
export function seededNoise(): () => number {
  let state = 20_261;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647 - 0.5;
}

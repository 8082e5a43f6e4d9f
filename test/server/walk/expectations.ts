import type { AreaWalk, Expectation, World } from './world';

export const nameOf = ({ route }: Expectation) => `${route.method} ${route.path}`;

/** Lets each file in areas/ furnish the world and state its routes. */
export async function stateExpectations(world: World) {
  const expectations: Expectation[] = [];
  for (const { walk } of Object.values(
    import.meta.glob<{ walk: AreaWalk }>('./areas/*.ts', { eager: true }),
  )) {
    expectations.push(...(await walk(world)));
  }
  return expectations;
}

/**
 * Picks the first route of `guide` that serves `goal` with what the driver holds. When that route
 * takes longer than 72 hours, `interimRoute` is the first faster one that is open to the driver.
 */
export function planQuickStart(guide, { holdings, goal }) {
  const heldCodes = guide.holdings
    .filter(({ code }) => holdings.includes(code))
    .flatMap(({ code, implies = [] }) => [code, ...implies]);
  const openRoutes = guide.routes
    .filter(({ requires = [] }) => requires.every((code) => heldCodes.includes(code)))
    .map(({ stepCodes, ...route }) => ({
      ...route,
      steps: stepCodes
        .map((code) => ({ code, ...guide.steps[code] }))
        .filter(({ provides }) => !heldCodes.includes(provides)),
    }));
  const route = openRoutes.find((candidate) => candidate.goal === goal);
  const interimRoute =
    route.pace === 'slow' ? openRoutes.find(({ pace }) => pace !== 'slow') : undefined;
  return { route, interimRoute };
}

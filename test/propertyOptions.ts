/** fast-check options. The seed is fixed unless the PROPERTY_SEED variable overrides it. */
export function getPropertyOptions(runCount: number) {
  return {
    seed: Number(process.env.PROPERTY_SEED ?? 20270109),
    numRuns: runCount,
  };
}

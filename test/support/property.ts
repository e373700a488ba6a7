const fuzzSeconds = Number(process.env.FUZZ_SECONDS);

/** Seeded and quick. With FUZZ_SECONDS, each property tries new inputs for that long. */
export const propertyRuns = (numRuns = 100) =>
  fuzzSeconds
    ? {numRuns: Infinity, interruptAfterTimeLimit: fuzzSeconds * 1000}
    : {seed: 20270107, numRuns};

import fc from 'fast-check';

fc.configureGlobal({ seed: Number(process.env.SEED ?? 511), numRuns: 200 });

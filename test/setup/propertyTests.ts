import fc from 'fast-check';

fc.configureGlobal({ seed: 99, numRuns: 200 });

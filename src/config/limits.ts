/** Lengths of text are in Unicode code points. Amounts are in whole units. */
export const LIMITS = {
  nameLength: 40,
  notesLength: 500,
  patternLength: 20,
  sequenceLength: 20,
  stepCount: 30,
  triggerCount: 20,
  multiplier: 10_000,
  bankroll: 10_000_000,
  shoeCount: 10_000,
  /** A backtest stores a copy of its shoes in one record, and Android cannot read a record over 2 MB. */
  backtestShoeCount: 1_000,
  shoesPerSession: 100,
  commissionPct: 25,
  runSeedLength: 64,
  shoeSeedLength: 100,
  minComparisonSize: 2,
  maxComparisonSize: 4,
  minRiskSessionCount: 30,
  minPassphraseLength: 8,
  maxPassphraseLength: 64,
  lockedFileBytes: 64 * 1024,
  /** Longer typed or pasted text is refused before it is parsed. */
  inputLength: 5_000,
} as const;

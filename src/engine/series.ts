'worklet';

import type { Money } from './types';

export interface Sample {
  /** The number of hands played, so 0 is the starting balance. */
  handIndex: number;
  balance: Money;
  /** Cumulative, in units. */
  expectedLoss: number;
}

interface Bucket {
  lastHandIndex: number;
  minimum: Sample;
  maximum: Sample;
}

/**
 * Keeps the lowest and highest balance of each bucket of hands, because evenly spaced samples miss drawdowns.
 * The bucket width depends only on the hand index, so sampling the output of several samplers again gives
 * the same result as sampling every hand once.
 */
export interface Sampler {
  bucketWidth: number;
  buckets: Bucket[];
  currentBucket: Bucket | null;
}

/** Two samples for each bucket, plus the first and the last point, make at most 1,000 points. */
const MAX_BUCKET_COUNT = 499;

export function createSampler(): Sampler {
  return { bucketWidth: 1, buckets: [], currentBucket: null };
}

function getLastHandIndex(handIndex: number, bucketWidth: number): number {
  return Math.ceil(handIndex / bucketWidth) * bucketWidth;
}

/** Returns the kept samples in hand order. */
export function listSamples(sampler: Sampler): Sample[] {
  return sampler.buckets.flatMap(({ minimum, maximum }) => {
    if (minimum.handIndex === maximum.handIndex) return [minimum];
    return minimum.handIndex < maximum.handIndex ? [minimum, maximum] : [maximum, minimum];
  });
}

/** Adds a sample to `sampler`, in place. `handIndex` must be at least 1 and increase with each call. */
export function addSample(sampler: Sampler, handIndex: number, balance: Money, expectedLoss: number): void {
  const bucket = sampler.currentBucket;
  if (bucket !== null && handIndex <= bucket.lastHandIndex) {
    if (balance < bucket.minimum.balance) bucket.minimum = { handIndex, balance, expectedLoss };
    else if (balance >= bucket.maximum.balance) bucket.maximum = { handIndex, balance, expectedLoss };
    return;
  }

  const sample = { handIndex, balance, expectedLoss };
  if (handIndex <= sampler.bucketWidth * MAX_BUCKET_COUNT) {
    const lastHandIndex = getLastHandIndex(handIndex, sampler.bucketWidth);
    sampler.currentBucket = { lastHandIndex, minimum: sample, maximum: sample };
    sampler.buckets.push(sampler.currentBucket);
    return;
  }

  const samples = listSamples(sampler).concat(sample);
  Object.assign(sampler, { ...createSampler(), bucketWidth: sampler.bucketWidth * 2 });
  for (const kept of samples) addSample(sampler, kept.handIndex, kept.balance, kept.expectedLoss);
}

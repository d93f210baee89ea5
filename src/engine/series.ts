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
interface Sampler {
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

function doubleBucketWidth(sampler: Sampler): void {
  sampler.bucketWidth *= 2;
  const mergedBuckets: Bucket[] = [];
  for (const { minimum, maximum } of sampler.buckets) {
    const lastHandIndex = getLastHandIndex(minimum.handIndex, sampler.bucketWidth);
    const previous = mergedBuckets[mergedBuckets.length - 1];
    if (previous?.lastHandIndex !== lastHandIndex) {
      mergedBuckets.push({ lastHandIndex, minimum, maximum });
    } else {
      if (minimum.balance < previous.minimum.balance) previous.minimum = minimum;
      if (maximum.balance >= previous.maximum.balance) previous.maximum = maximum;
    }
  }
  sampler.buckets = mergedBuckets;
}

function openBucket(sampler: Sampler, sample: Sample): void {
  const lastHandIndex = getLastHandIndex(sample.handIndex, sampler.bucketWidth);
  sampler.buckets.push({ lastHandIndex, minimum: sample, maximum: sample });
  while (sample.handIndex > sampler.bucketWidth * MAX_BUCKET_COUNT) doubleBucketWidth(sampler);
  sampler.currentBucket = sampler.buckets[sampler.buckets.length - 1];
}

/** Adds a sample to `sampler`, in place. `handIndex` must be at least 1 and increase with each call. */
export function addSample(sampler: Sampler, handIndex: number, balance: Money, expectedLoss: number): void {
  const bucket = sampler.currentBucket;
  if (bucket === null || handIndex > bucket.lastHandIndex) {
    openBucket(sampler, { handIndex, balance, expectedLoss });
  } else if (balance < bucket.minimum.balance) {
    bucket.minimum = { handIndex, balance, expectedLoss };
  } else if (balance >= bucket.maximum.balance) {
    bucket.maximum = { handIndex, balance, expectedLoss };
  }
}

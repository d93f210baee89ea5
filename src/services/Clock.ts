export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getTime(): number;
}

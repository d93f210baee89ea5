import { millisecondsInHour } from 'date-fns/constants';

import type { Clock } from '../src/services/Clock';

/** The system clock, moved by `offsetHours`. */
export class OffsetClock implements Clock {
  offsetHours = 0;

  setOffsetHours(hours: number): void {
    this.offsetHours = hours;
  }

  getTime(): number {
    return Date.now() + this.offsetHours * millisecondsInHour;
  }
}

export interface ClockService {
  /** Returns milliseconds since the Unix epoch. */
  getTime: () => number;
}

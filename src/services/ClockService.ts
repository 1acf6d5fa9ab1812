export interface ClockService {
  /** Wall time, which the user can change. */
  getCurrentDate(): Date;
  /**
   * Never goes backwards, but may pause while the phone sleeps. Only
   * differences within one launch are meaningful.
   */
  getMonotonicTimeMs(): number;
}

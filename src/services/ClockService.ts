export interface ClockService {
  /** Wall time, which the user can change. */
  getCurrentDate(): Date;
}

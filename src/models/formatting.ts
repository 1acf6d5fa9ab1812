import dayjs from 'dayjs';

const NUMBER_FORMAT = new Intl.NumberFormat('en-GB');

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** For example "1 marker" or "1,200 markers". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** For example "9 Feb", with the year if it is not that of `currentDate`. */
export function formatDate(date: Date | string, currentDate: Date): string {
  const time = dayjs(date);
  return time.format(time.isSame(currentDate, 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** Relative within a week of `currentDate` ("2 hours ago"), and a date otherwise ("12 Dec"). */
export function formatRelativeTime(
  timestamp: string,
  currentDate: Date,
): string {
  const time = dayjs(timestamp);
  const now = dayjs(currentDate);
  const minuteCount = now.diff(time, 'minute');
  const hourCount = now.diff(time, 'hour');
  const calendarDayCount = now.startOf('day').diff(time.startOf('day'), 'day');

  if (minuteCount < 0 || calendarDayCount >= 7) {
    return formatDate(timestamp, currentDate);
  }
  if (minuteCount < 1) {
    return 'just now';
  }
  if (hourCount < 1) {
    return `${formatCount(minuteCount, 'minute')} ago`;
  }
  if (hourCount < 24) {
    return `${formatCount(hourCount, 'hour')} ago`;
  }
  return calendarDayCount <= 1 ? 'yesterday' : `${calendarDayCount} days ago`;
}

/** For example "0:27". */
export function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

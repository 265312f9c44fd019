import dayjs from 'dayjs';

function countDaysSince(timestamp: string): number {
  return dayjs().startOf('day').diff(dayjs(timestamp).startOf('day'), 'day');
}

/** "8:12 AM", with a no-break space. */
export function formatTime(timestamp: string): string {
  return dayjs(timestamp).format('h:mm\u00a0A');
}

/** "Jan 6", or "Dec 18, 2026" in another year. */
export function formatDate(timestamp: string): string {
  const date = dayjs(timestamp);
  return date.format(date.isSame(dayjs(), 'year') ? 'MMM D' : 'MMM D, YYYY');
}

/** "Jan 6, 2:15 PM" */
export function formatDateTime(timestamp: string): string {
  return `${formatDate(timestamp)}, ${formatTime(timestamp)}`;
}

/** "Today, 7:02 AM", "Yesterday, 6:48 AM" or "Jan 5, 7:15 AM" */
export function formatRelativeDateTime(timestamp: string): string {
  const dayName = ['Today', 'Yesterday'][countDaysSince(timestamp)];
  return `${dayName ?? formatDate(timestamp)}, ${formatTime(timestamp)}`;
}

/** For list rows: "8:12 AM", "Yesterday", "Tue", "Jan 2" or, after a year, "Jan 2026". */
export function formatCompactDate(timestamp: string): string {
  const dayCount = countDaysSince(timestamp);
  if (dayCount === 0) {
    return formatTime(timestamp);
  }
  if (dayCount === 1) {
    return 'Yesterday';
  }
  if (dayCount > 1 && dayCount < 7) {
    return dayjs(timestamp).format('ddd');
  }
  return dayjs(timestamp).format(dayCount < 365 ? 'MMM D' : 'MMM YYYY');
}

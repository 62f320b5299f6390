import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { getDay, shiftDay } from './days';

/** "19:04" */
export function formatClockTime(time) {
	return format(time, 'HH:mm');
}

/** "Monday 11 January", with the year unless it is the year of `now`. */
export function formatLongDate(time, now) {
	return format(time, isSameYear(time, now) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy');
}

/** "Today", "Yesterday" or "Sat 9 Jan", with the year unless it is the year of `now`. */
export function formatRelativeDate(time, now) {
	const today = getDay(now);
	if (getDay(time) === today) {
		return 'Today';
	}
	if (getDay(time) === shiftDay(today, -1)) {
		return 'Yesterday';
	}
	return format(time, isSameYear(time, now) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

/** "Today, 19:04" */
export function formatRelativeDateTime(time, now) {
	return `${formatRelativeDate(time, now)}, ${formatClockTime(time)}`;
}

/** "2,000" */
export function formatInteger(integer) {
	return integer.toLocaleString('en-GB');
}

/** "1 entry", "2,000 entries" */
export function formatCount(count, singular, plural = `${singular}s`) {
	return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(items) {
	return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}

export function capitalizeText(text) {
	return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "12 KB", "24.3 MB". It rounds up, so a file over the limit never reads as within it. */
export function formatFileSize(byteCount) {
	return byteCount < 1_000_000
		? `${formatInteger(Math.ceil(byteCount / 1000))} KB`
		: `${Math.ceil(byteCount / 100_000) / 10} MB`;
}

export function formatEntryCount(count) {
	return formatCount(count, 'entry', 'entries');
}

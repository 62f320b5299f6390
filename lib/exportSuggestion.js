import { millisecondsInDay } from 'date-fns/constants';

const EXPORT_SUGGESTION_DELAY_MS = 30 * millisecondsInDay;

/** Counts from the last export or, if there was none, from the start of the diary. */
export function isExportSuggestionDue({ profile, lastExportAt, isExportSuggestionDismissed }, now) {
	const elapsedMs = now - (lastExportAt ?? profile.createdAt);
	return !isExportSuggestionDismissed && elapsedMs >= EXPORT_SUGGESTION_DELAY_MS;
}

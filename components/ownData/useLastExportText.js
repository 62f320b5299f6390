import { useSettings } from '@/context/SettingsContext';
import { useCurrentDay } from '@/hooks/useClock';
import { parseDay } from '@/lib/days';
import { formatRelativeDateTime } from '@/lib/format';

/** It says "prepared", since the app cannot know whether the file was saved anywhere. */
export function useLastExportText() {
	const { lastExportAt } = useSettings();
	const today = parseDay(useCurrentDay());
	return lastExportAt === null
		? 'No export yet'
		: `Last prepared: ${formatRelativeDateTime(lastExportAt, today)}`;
}

import { router, useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';

import { ENTRY_APPEARANCE } from '@/components/entries/entryAppearance';
import { FieldError } from '@/components/form/FieldError';
import { PeriodControl } from '@/components/trends/PeriodControl';
import { ReportContents } from '@/components/trends/ReportContents';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { EmptyState, QueryContent } from '@/components/ui/States';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useSettings } from '@/context/SettingsContext';
import { useShareReport } from '@/hooks/useReport';
import { useTapLock } from '@/hooks/useTapLock';
import { useTrendsQuery } from '@/hooks/useTrends';
import { DEFAULT_PERIOD_DAY_COUNT, PERIOD_DAY_COUNTS } from '@/lib/trends';

const SHARE_ERROR = 'The report could not be prepared. Nothing has been lost.';

function parseDayCount(text) {
	return PERIOD_DAY_COUNTS.includes(Number(text)) ? Number(text) : DEFAULT_PERIOD_DAY_COUNT;
}

export default function ReportSheet() {
	const { displayName } = useSettings().profile;
	const [dayCount, setDayCount] = useState(parseDayCount(useLocalSearchParams().dayCount));
	const [includesNotes, setIncludesNotes] = useState(false);
	const query = useTrendsQuery(dayCount);
	const sharing = useShareReport();
	const tapLock = useTapLock();

	function startSharing() {
		if (tapLock.acquire()) {
			sharing.mutate({ dayCount, includesNotes }, { onSettled: tapLock.release });
		}
	}

	function renderSummary(summary) {
		if (summary.recordedDayCount === 0) {
			return (
				<EmptyState
					icon={FileText}
					title="No entries in this period"
					message="A report needs at least one entry. Choose another period, or record how you feel."
				>
					<Button label="Start check-in" onPress={() => router.replace('/check-in')} />
				</EmptyState>
			);
		}
		return (
			<>
				<ReportContents summary={summary} />
				<RowGroup>
					<SwitchRow
						{...ENTRY_APPEARANCE.note}
						title="Include my notes"
						subtitle="And text added to entries"
						isOn={includesNotes}
						onChange={setIncludesNotes}
					/>
					<Row
						icon={UserRound}
						title="Name on the report"
						subtitle={displayName || 'Not set'}
						onPress={() => router.navigate('/name')}
					/>
				</RowGroup>
				<Text variant="caption" className="px-1">
					The report is made on this phone. You choose who gets it. What you typed to name an “Other
					complaint” is always included.
				</Text>
			</>
		);
	}

	const shareLabel = sharing.isError ? 'Retry' : 'Share or print';
	const footer = query.data?.recordedDayCount > 0 && (
		<>
			<FieldError message={sharing.isError && SHARE_ERROR} />
			<Button
				label={sharing.isPending ? 'Preparing the report' : shareLabel}
				icon={Share}
				isBusy={sharing.isPending}
				onPress={startSharing}
			/>
		</>
	);

	return (
		<Sheet title="Report" footer={footer}>
			<PeriodControl dayCount={dayCount} onChange={setDayCount} />
			<QueryContent query={query}>{renderSummary}</QueryContent>
		</Sheet>
	);
}

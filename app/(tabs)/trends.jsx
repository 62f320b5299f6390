import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useCallback, useRef, useState } from 'react';

import { PeriodControl } from '@/components/trends/PeriodControl';
import { TrendsContent } from '@/components/trends/TrendsContent';
import { TrendsEmptyState, TrendsSkeleton } from '@/components/trends/TrendsStates';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { ScreenFrame, ScreenHeader, ScreenScrollView } from '@/components/ui/Screen';
import { QueryContent } from '@/components/ui/States';
import { useTrendsQuery } from '@/hooks/useTrends';
import { DEFAULT_PERIOD_DAY_COUNT } from '@/lib/trends';

export default function TrendsScreen() {
	const [dayCount, setDayCount] = useState(DEFAULT_PERIOD_DAY_COUNT);
	const query = useTrendsQuery(dayCount);
	const scrollViewRef = useRef(null);
	const scrollToTop = useCallback(
		() => scrollViewRef.current.scrollTo({ y: 0, animated: false }),
		[],
	);

	function openReport() {
		router.navigate({ pathname: '/report', params: { dayCount } });
	}

	function renderSummary(summary) {
		if (summary.recordedDayCount === 0) {
			return <TrendsEmptyState />;
		}
		return (
			<>
				<TrendsContent summary={summary} scrollToTop={scrollToTop} />
				<RowGroup>
					<Row
						icon={FileText}
						title="Report for your appointment"
						subtitle="A PDF to show, print or share"
						onPress={openReport}
					/>
				</RowGroup>
			</>
		);
	}

	const reportButton = (
		<Button label="Report" icon={FileText} variant="soft" size="pill" onPress={openReport} />
	);

	return (
		<ScreenFrame>
			<ScreenScrollView ref={scrollViewRef}>
				<ScreenHeader title="Trends" action={reportButton} />
				<PeriodControl dayCount={dayCount} onChange={setDayCount} />
				<QueryContent query={query} skeleton={<TrendsSkeleton />}>
					{renderSummary}
				</QueryContent>
			</ScreenScrollView>
		</ScreenFrame>
	);
}

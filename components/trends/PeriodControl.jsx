import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { PERIOD_DAY_COUNTS } from '@/lib/trends';

const OPTIONS = PERIOD_DAY_COUNTS.map((value) => ({ value, label: `${value} days` }));

export function PeriodControl({ dayCount, onChange }) {
	return <SegmentedControl label="Period" options={OPTIONS} value={dayCount} onChange={onChange} />;
}

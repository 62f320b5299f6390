import { CheckInForm } from '@/components/checkIn/CheckInForm';
import { QuerySheet } from '@/components/ui/QuerySheet';
import { useCheckInQuery } from '@/hooks/useEntries';

export default function CheckInSheet() {
	const query = useCheckInQuery();
	return query.data ? (
		<CheckInForm {...query.data} />
	) : (
		<QuerySheet title="Check-in" query={query} />
	);
}

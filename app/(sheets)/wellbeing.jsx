import { WellbeingForm } from '@/components/wellbeing/WellbeingForm';
import { EntryRoute } from '@/components/entries/EntryRoute';

export default function WellbeingSheet() {
	return <EntryRoute entryType="wellbeing" Form={WellbeingForm} />;
}

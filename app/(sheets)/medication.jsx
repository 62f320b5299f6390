import { EntryRoute } from '@/components/entries/EntryRoute';
import { MedicationForm } from '@/components/medications/MedicationForm';

export default function MedicationSheet() {
	return <EntryRoute entryType="medication" Form={MedicationForm} />;
}

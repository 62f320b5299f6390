import { ComplaintForm } from '@/components/complaints/ComplaintForm';
import { EntryRoute } from '@/components/entries/EntryRoute';

export default function ComplaintSheet() {
	return <EntryRoute entryType="complaint" Form={ComplaintForm} />;
}

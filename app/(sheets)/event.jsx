import { EntryRoute } from '@/components/entries/EntryRoute';
import { EventForm } from '@/components/events/EventForm';

export default function EventSheet() {
	return <EntryRoute entryType="event" Form={EventForm} />;
}

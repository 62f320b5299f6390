import { EntryRoute } from '@/components/entries/EntryRoute';
import { NoteForm } from '@/components/notes/NoteForm';

export default function NoteSheet() {
	return <EntryRoute entryType="note" Form={NoteForm} />;
}

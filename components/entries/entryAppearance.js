import Activity from 'lucide-react-native/icons/activity';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';
import Flag from 'lucide-react-native/icons/flag';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pill from 'lucide-react-native/icons/pill';

/** The `icon` and `tone` of each `entryType`. */
export const ENTRY_APPEARANCE = {
	wellbeing: { icon: FaceSlightlySmiling, tone: 'primary' },
	complaint: { icon: Activity, tone: 'complaint' },
	medication: { icon: Pill, tone: 'medication' },
	event: { icon: Flag, tone: 'event' },
	note: { icon: NotebookPen, tone: 'note' },
};

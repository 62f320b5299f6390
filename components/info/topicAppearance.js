import ShieldPlus from 'lucide-react-native/icons/shield-plus';

import { getSymptomIcon } from '@/components/complaints/symptomIcons';
import { getSymptom } from '@/lib/symptoms';

const TONES_BY_AREA = {
	'Whole body': 'event',
	'Stomach and bowel': 'complaint',
	'Mouth and throat': 'primary',
	'Chest and breathing': 'medication',
	'Head and nerves': 'event',
	'Muscles and joints': 'note',
	'Mood and sleep': 'medication',
	'Skin and hair': 'primary',
	Bleeding: 'complaint',
	'Bladder and intimate': 'note',
};

/** Returns the `icon` and `tone` of a topic, which are those of its first symptom if it has one. */
export function getTopicAppearance({ symptomCodes: [symptomCode] }) {
	return symptomCode
		? { icon: getSymptomIcon(symptomCode), tone: TONES_BY_AREA[getSymptom(symptomCode).area] }
		: { icon: ShieldPlus, tone: 'medication' };
}

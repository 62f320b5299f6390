import { TEMPERATURE_CALL_CRITERION } from '@/content/topics/callCriteria';

export const soreHandsAndFeet = {
	id: 'sore-hands-and-feet',
	title: 'Sore hands and feet',
	summary: 'Caring for palms and soles',
	symptomCodes: ['hand_foot_syndrome'],
	keywords: [
		'hand-foot syndrome',
		'palmar-plantar',
		'capecitabine',
		'peeling',
		'blisters',
		'cracked skin',
	],
	sources: [
		'eRAPID',
		'St George’s University Hospitals NHS Foundation Trust',
		'UK Oncology Nursing Society',
	],
	body: `Some cancer medicines make the palms and soles red or darker, swollen and sore. Your team may pause or lower the dose to let them heal.

## Call the emergency number if

- your hands or feet are so raw that you cannot stand or use your hands at all

## Call your team now if

- your palms or soles hurt: call before you take your next cancer tablets
- it limits what you can do
- the skin blisters, peels, cracks or has sores
- ${TEMPERATURE_CALL_CRITERION}

## Tell your team if

- you notice redness, darkening or swelling without pain: call the same day

## What helps

- Smooth on an unscented cream several times a day.
- Wear soft socks and roomy shoes.
- Wash in lukewarm water and dab dry.

## What to avoid

- Keep your hands and feet out of hot water.
- Limit rubbing and pressure, such as long walks or gripping tools.
- Do not burst blisters.
`,
};

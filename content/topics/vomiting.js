import { TEMPERATURE_CALL_CRITERION } from '@/content/topics/callCriteria';

export const vomiting = {
	id: 'vomiting',
	title: 'Vomiting',
	summary: 'Keeping fluids down',
	symptomCodes: ['vomiting'],
	keywords: ['being sick', 'throwing up', 'sickness', 'dehydration', 'anti-sickness'],
	sources: [
		'Gloucestershire Hospitals NHS Foundation Trust',
		'St George’s University Hospitals NHS Foundation Trust',
		'UK Oncology Nursing Society',
	],
	body: `Vomiting can dry you out and stop your tablets from working. Drinking matters more than eating.

## Call the emergency number if

- you vomit blood or what looks like coffee grounds
- you collapse, or are confused or very drowsy

## Call your team now if

- you vomit 6 or more times in 24 hours
- drinks or tablets do not stay down
- you pass far less urine or feel faint
- you are also constipated, or your tummy is swollen and painful
- ${TEMPERATURE_CALL_CRITERION}

## Tell your team if

- you vomit twice or more in a day: call the same day
- it lasts longer than a day: call the same day

## What helps

- Take anti-sickness medicine as prescribed.
- Take small sips, often.
- Try an ice lolly, unless you are having oxaliplatin.
- When it settles, start with small amounts of plain food.

## What to avoid

- Do not repeat a dose of cancer tablets after vomiting. Ask your team what to do.
- Do not force down a full meal or a large drink.
`,
};

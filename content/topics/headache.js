import { TEMPERATURE_CALL_CRITERION } from '@/content/topics/callCriteria';

export const headache = {
	id: 'headache',
	title: 'Headache',
	summary: 'Easing it, and warning signs',
	symptomCodes: ['headache'],
	keywords: ['migraine', 'head pain', 'stiff neck', 'fit', 'seizure'],
	sources: [
		'UK Oncology Nursing Society',
		'American Cancer Society',
		'US National Cancer Institute',
	],
	body: `Headaches can come from medicines, poor sleep or drinking too little. A headache that is new or different needs checking.

## Call the emergency number if

- you get a sudden, severe headache, or it is unbearable
- you faint, have a fit or are confused
- your face droops, your speech is slurred or one side is weak
- you have a stiff neck and light hurts your eyes, or you have hit your head

## Call your team now if

- the headache is severe, or makes it hard to wash or dress
- your sight changes, or you vomit
- it will not go away, above all if you have ever had immunotherapy
- ${TEMPERATURE_CALL_CRITERION}

## Tell your team if

- headaches are new, keep coming back or hinder daily tasks

## What helps

- Drink water, and eat regularly.
- Rest in a quiet, dim room.
- Ask your team which painkiller suits your treatment.

## What to avoid

- Do not take a painkiller before you have taken your temperature. It can hide a fever.
- Do not take aspirin or ibuprofen unless your team has agreed.
`,
};

import { TEMPERATURE_CALL_CRITERION } from '@/content/topics/callCriteria';

export const memoryAndConfusion = {
	id: 'memory-and-confusion',
	title: 'Memory and confusion',
	summary: 'Foggy thinking, and when it is more',
	symptomCodes: ['memory_impairment', 'confusion'],
	keywords: [
		'chemo brain',
		'brain fog',
		'concentration',
		'forgetful',
		'muddled',
		'delirium',
		'drowsy',
	],
	sources: ['US National Cancer Institute', 'UK Oncology Nursing Society'],
	body: `Many people feel foggy or forgetful during treatment. Confusion is different. It can mean an infection or another problem that needs treatment quickly.

## Call the emergency number if

- you are very confused, hard to wake or making no sense
- you are unsure where you are, or are not safe alone
- you are too confused to wash or dress
- your face droops, your speech is slurred or you have a fit

## Call your team now if

- you are confused at all, or someone else thinks that you are
- your memory or thinking changes suddenly
- you forget so much that you need help to wash, dress, eat or take your medicines
- ${TEMPERATURE_CALL_CRITERION}

## Tell your team if

- you have trouble thinking or remembering

## What helps

- Show this page to someone close. They may notice confusion before you do.
- Do demanding tasks at your best time of day, one at a time.
- Use notes, a calendar and a pill box.
- Rest, and ask for help.
- Take someone with you to appointments.

## What to avoid

- Do not drive or stay alone if you are confused.
- Do not take a dose again if you are unsure whether you took it. Ask your team.
`,
};

import { TEMPERATURE_CALL_CRITERION } from '@/content/topics/callCriteria';

export const breathlessness = {
	id: 'breathlessness',
	title: 'Breathlessness',
	summary: 'When to call, and ways to ease it',
	symptomCodes: ['dyspnoea'],
	keywords: [
		'short of breath',
		'breathing',
		'wheeze',
		'lungs',
		'dyspnoea',
		'dyspnea',
		'pneumonitis',
	],
	sources: [
		'Cicely Saunders Institute',
		'NHS Scotland',
		'Macmillan Cancer Support',
		'UK Oncology Nursing Society',
		'American Cancer Society',
	],
	body: `New breathlessness can mean an infection, a clot, anaemia or inflamed lungs. The tips here are only for breathlessness that your team has already checked.

## Call the emergency number if

- you are suddenly breathless, or struggling to breathe
- you are breathless at rest, or when you wash or dress
- you have chest pain or cough up blood
- your lips turn blue or grey

## Call your team now if

- your breathlessness is new or getting worse
- you get breathless with little effort, such as a slow walk or housework
- ${TEMPERATURE_CALL_CRITERION}

## What helps

- Sit upright and let your shoulders drop.
- Cool your face with a fan or an open window.
- Breathe out slowly, for longer than you breathe in.
- Wear loose clothes.
- Break tasks into steps, and rest between them.

## What to avoid

- Keep away from smoke.
- Do not rush.
- Do not wait to see whether new breathlessness passes.
`,
};

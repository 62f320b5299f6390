import { TEMPERATURE_CALL_CRITERION } from '@/content/topics/callCriteria';

export const nausea = {
	id: 'nausea',
	title: 'Nausea',
	summary: 'Eating when you feel sick',
	symptomCodes: ['nausea'],
	keywords: ['feeling sick', 'queasy', 'sickness', 'anti-sickness', 'antiemetic', 'ginger'],
	sources: [
		'US National Cancer Institute',
		'Gloucestershire Hospitals NHS Foundation Trust',
		'UK Oncology Nursing Society',
	],
	body: `Feeling sick is common in the days after treatment. It is easier to prevent than to stop.

## Call the emergency number if

- you collapse, or are so unwell that you need help right now

## Call your team now if

- you feel too sick to eat or drink enough
- you cannot keep drinks or tablets down
- you pass very little urine or feel faint
- your anti-sickness medicine is not working
- ${TEMPERATURE_CALL_CRITERION}

## Tell your team if

- you eat or drink less than usual
- you feel sick after every treatment

## What helps

- Take anti-sickness medicine as prescribed, even on good days.
- Eat five or six small meals instead of three large ones.
- Let food cool. It smells less.
- Sip drinks slowly through the day.
- Try ginger or peppermint, such as in tea.

## What to avoid

- Leave out fried, fatty, spicy and very sweet food.
- Stay out of the kitchen if smells set it off. Let someone else cook.
`,
};

import { TEMPERATURE_CALL_CRITERION } from '@/content/topics/callCriteria';

export const dizziness = {
	id: 'dizziness',
	title: 'Dizziness',
	summary: 'Staying steady on your feet',
	symptomCodes: ['dizziness'],
	keywords: ['light-headed', 'vertigo', 'faint', 'balance', 'unsteady', 'falls', 'blood pressure'],
	sources: [],
	body: `Too little fluid, anaemia and some medicines can make you dizzy. Your team can look for the cause.

## Call the emergency number if

- you faint, have a fit or cannot stand at all
- you get a sudden, severe headache
- you also have chest pain, breathlessness or a racing heart
- your face droops, your speech is slurred or one side is weak
- you fall and hit your head

## Call your team now if

- you are so dizzy that it is hard to walk, wash or dress
- you are newly unsteady, or have had a fall
- you also have vomiting, diarrhoea or bleeding
- ${TEMPERATURE_CALL_CRITERION}

## Tell your team if

- dizziness is new, keeps coming back or hinders daily tasks: call the same day

## What helps

- Sit or lie down as soon as you feel dizzy.
- Get up slowly. Sit on the edge of the bed first.
- Drink regularly through the day.
- Use handrails, and leave a light on at night.

## What to avoid

- Do not drive, climb or use machines while dizzy.
- Do not have alcohol or very hot baths.
`,
};

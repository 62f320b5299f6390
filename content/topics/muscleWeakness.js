import { TEMPERATURE_CALL_CRITERION } from '@/content/topics/callCriteria';

export const muscleWeakness = {
	id: 'muscle-weakness',
	title: 'Muscle weakness',
	summary: 'When your strength changes',
	symptomCodes: ['muscle_weakness'],
	keywords: ['weak legs', 'strength', 'falls', 'stroke', 'physiotherapy', 'walking'],
	sources: ['UK Oncology Nursing Society'],
	body: `Long rest and steroids can weaken muscles slowly. Weakness that is new or comes on quickly can mean a problem with the nerves or spine.

## Call the emergency number if

- you cannot stand or walk, or one side is suddenly weak
- your face droops or your speech is slurred
- you struggle to breathe or swallow

## Call your team now if

- you have new leg weakness or unsteadiness
- your bladder or bowel control changes
- others can see that you are weaker, or daily tasks are hard
- you have had a fall
- you have any new weakness and have ever had immunotherapy
- ${TEMPERATURE_CALL_CRITERION}

## Tell your team if

- you feel a little weaker than before

## What helps

- Ask about a physiotherapist and walking aids.
- Once it has been checked, move a little every day.
- Use handrails, and sit down to wash and dress.
- Keep your phone within reach.

## What to avoid

- Do not use stairs or the bath alone if your legs may give way.
- Do not stop steroids suddenly.
`,
};

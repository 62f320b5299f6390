import { TEMPERATURE_CALL_CRITERION } from '@/content/topics/callCriteria';

export const sight = {
	id: 'sight',
	title: 'Changes in sight',
	summary: 'Blurred vision and sore eyes',
	symptomCodes: ['blurred_vision'],
	keywords: ['eyes', 'eyesight', 'vision', 'double vision', 'dry eyes', 'watery eyes', 'glasses'],
	sources: ['UK Oncology Nursing Society'],
	body: `Some treatments make the eyes dry or blur your sight. Any new change needs checking, as some causes must be treated quickly.

## Call the emergency number if

- you lose most or all of the sight in one or both eyes
- you also have a sudden, severe headache, a drooping face or slurred speech

## Call your team now if

- you notice any new change in your sight
- your sight makes reading or daily tasks hard, or you see double
- an eye is painful or red
- ${TEMPERATURE_CALL_CRITERION}

## Tell your team if

- your eyes are dry, gritty or watery

## What helps

- Use good lighting, and keep floors clear.
- Rest your eyes from screens and reading.
- Ask your team which eye drops you can use.

## What to avoid

- Do not drive while your sight is blurred.
- Do not wear contact lenses in sore eyes.
- Do not rub your eyes.
`,
};

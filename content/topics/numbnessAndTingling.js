import { TEMPERATURE_CALL_CRITERION } from '@/content/topics/callCriteria';

export const numbnessAndTingling = {
	id: 'numbness-and-tingling',
	title: 'Numbness and tingling',
	summary: 'Protecting your hands and feet',
	symptomCodes: ['neuropathy'],
	keywords: ['neuropathy', 'pins and needles', 'nerves', 'fingers', 'toes', 'balance', 'falls'],
	sources: ['US National Cancer Institute', 'UK Oncology Nursing Society'],
	body: `Some treatments affect the nerves in the hands and feet. Tell your team early, as changing the treatment can limit lasting harm.

## Call the emergency number if

- your face droops or your speech is slurred
- you suddenly lose feeling or movement in your face, an arm or a leg

## Call your team now if

- you have new leg weakness or unsteadiness
- your bladder or bowel control changes
- it is severe, or makes it hard to wash, dress or walk
- you have had a fall
- ${TEMPERATURE_CALL_CRITERION}

## Tell your team if

- it is new or getting worse: call the same day
- you have trouble gripping, or your hearing changes

## What helps

- Wear shoes with rubber soles, indoors too.
- Use handrails and a non-slip bath mat.
- Clear loose rugs and cables from the floor.
- Check bath water with a thermometer.
- Look at your hands and feet each day for cuts that you have not felt.

## What to avoid

- Do not test heat with numb hands or feet.
- Do not hurry with knives, kettles or hot pans.
`,
};

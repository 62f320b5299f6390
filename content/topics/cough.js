import { TEMPERATURE_CALL_CRITERION } from '@/content/topics/callCriteria';

export const cough = {
	id: 'cough',
	title: 'Cough',
	summary: 'When a cough needs a call',
	symptomCodes: ['cough'],
	keywords: ['phlegm', 'sputum', 'chest infection', 'cold', 'coughing blood'],
	sources: ['US Centers for Disease Control and Prevention', 'UK Oncology Nursing Society'],
	body: `During treatment, a cough can be the first sign of an infection or inflamed lungs. The tips here are for a cough that your team already knows about.

## Call the emergency number if

- you cough up blood
- you are suddenly breathless, or struggling to breathe
- you have chest pain

## Call your team now if

- your cough is new or getting worse
- you cough often, or it makes daily tasks hard
- ${TEMPERATURE_CALL_CRITERION}

## What helps

- Take your temperature.
- Sip warm drinks.
- Prop yourself up with pillows at night.
- Note the colour of any phlegm for your team.

## What to avoid

- Do not take cold or flu remedies before asking. Many contain paracetamol, which can hide a fever.
- Keep away from smoke and dust.
`,
};

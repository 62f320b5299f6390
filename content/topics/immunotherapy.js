import { TEMPERATURE_CALL_CRITERION } from '@/content/topics/callCriteria';

export const immunotherapy = {
	id: 'immunotherapy',
	title: 'Immunotherapy side effects',
	summary: 'Why small changes matter',
	symptomCodes: [],
	keywords: [
		'checkpoint inhibitor',
		'pembrolizumab',
		'nivolumab',
		'ipilimumab',
		'atezolizumab',
		'durvalumab',
		'alert card',
		'colitis',
		'jaundice',
		'yellow skin',
	],
	sources: [
		'European Society for Medical Oncology',
		'Irish Cancer Society',
		'UK Oncology Nursing Society',
	],
	body: `Immunotherapy can inflame any organ, most often the skin, bowel, lungs, liver or hormone glands. This can start within days, or months to years after the last dose. Most of it can be reversed if it is caught early.

## Call the emergency number if

- you have chest pain, or are breathless suddenly or at rest
- you faint, have a fit, or are very confused or hard to wake
- your stool is black and tarry, or you pass a lot of blood

## Call your team now if

- you have any diarrhoea or tummy pain, or blood or mucus in your stool
- you have a new cough or new breathlessness
- you have a rash
- you are tired and rest does not help
- your skin or eyes turn yellow
- you have a lasting headache, great thirst, new weakness or a change in your sight
- ${TEMPERATURE_CALL_CRITERION}

## Tell your team if

- anything else is new or worse, however small: call the same day

## What helps

- Carry your alert card, also after treatment ends.
- Tell every doctor, nurse and pharmacist that you have had immunotherapy.
- Record changes when they start, so that you can give dates.

## What to avoid

- Do not treat diarrhoea or other side effects yourself before asking your team.
- Do not wait for your next appointment.
- Do not stop prescribed steroids suddenly.
`,
};

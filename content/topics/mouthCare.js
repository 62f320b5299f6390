import { TEMPERATURE_CALL_CRITERION } from '@/content/topics/callCriteria';

export const mouthCare = {
	id: 'mouth-care',
	title: 'Sore or dry mouth',
	summary: 'Gentle daily mouth care',
	symptomCodes: ['mouth_sores', 'dry_mouth'],
	keywords: ['mouth ulcers', 'mucositis', 'thrush', 'saliva', 'mouthwash', 'teeth', 'gums', 'lips'],
	sources: ['US National Cancer Institute', 'UK Oncology Nursing Society'],
	body: `Treatment can make your mouth sore or dry. Gentle care every day eases it and helps to keep infection away.

## Call the emergency number if

- you cannot swallow at all, or struggle to breathe

## Call your team now if

- your mouth is too sore or dry for you to eat or drink enough
- the pain is severe
- you have trouble swallowing
- ${TEMPERATURE_CALL_CRITERION}

## Tell your team if

- you see ulcers or white patches: call the same day
- you need soft food, or your mouth stays dry

## What helps

- Brush with a very soft toothbrush after meals and at bedtime.
- Rinse about every 3 hours. Use warm water with a little salt and bicarbonate of soda, then spit it out.
- Sip water often, and use lip balm.
- Choose soft, moist food, such as porridge, soup or scrambled egg.

## What to avoid

- Do not use mouthwash that contains alcohol.
- Leave out sharp, spicy and acidic food, such as crisps, chilli and orange juice.
- Have no ice or very cold drinks around oxaliplatin treatment.
`,
};

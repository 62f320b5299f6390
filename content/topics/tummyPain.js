import { TEMPERATURE_CALL_CRITERION } from '@/content/topics/callCriteria';

export const tummyPain = {
	id: 'tummy-pain',
	title: 'Tummy pain',
	summary: 'Cramps, bloating and warning signs',
	symptomCodes: ['abdominal_pain'],
	keywords: ['stomach ache', 'abdominal pain', 'belly', 'cramps', 'bloating', 'wind'],
	sources: ['UK Oncology Nursing Society', 'Gloucestershire Hospitals NHS Foundation Trust'],
	body: `Tummy pain can come from wind or constipation. It can also mean that the bowel is inflamed or blocked, so check the signs below first.

## Call the emergency number if

- the pain is unbearable, or your tummy is hard and too sore to touch
- you vomit blood, or your stool is black and tarry
- you collapse

## Call your team now if

- the pain is severe, or makes it hard to wash or dress
- you also have diarrhoea, or blood or mucus in your stool
- you have any tummy pain and have ever had immunotherapy
- your tummy is swollen, you vomit, or you cannot pass stools or wind
- ${TEMPERATURE_CALL_CRITERION}

## Tell your team if

- the pain is new, keeps coming back or hinders daily tasks: call the same day

## What helps

- Note where it hurts, and when your bowels last opened.
- Take small meals and sip drinks.
- For wind, try a gentle walk.

## What to avoid

- Do not take laxatives, diarrhoea medicine, ibuprofen or aspirin for it without asking.
- Leave out fizzy drinks and large, fatty meals.
`,
};

import { TEMPERATURE_CALL_CRITERION } from '@/content/topics/callCriteria';

export const skin = {
	id: 'skin',
	title: 'Rash and skin care',
	summary: 'Itching, dryness and radiotherapy',
	symptomCodes: ['rash', 'acneiform_rash', 'pruritus', 'dry_skin', 'radiation_dermatitis'],
	keywords: [
		'itch',
		'dry skin',
		'acne',
		'spots',
		'hives',
		'blisters',
		'radiotherapy',
		'radiation',
		'sun',
		'moisturiser',
		'nails',
	],
	sources: ['US National Cancer Institute', 'UK Oncology Nursing Society'],
	body: `Cancer medicines and radiotherapy can make skin dry, itchy or sore. On brown or black skin, a reaction may look darker rather than red. Some rashes need treatment quickly.

## Call the emergency number if

- your lips or tongue swell, or you struggle to breathe
- a rash does not fade when you press a glass on it
- large areas of skin look infected and you feel very ill
- skin treated with radiotherapy has a deep sore, turns black or bleeds by itself

## Call your team now if

- you have a new rash or hives
- a rash or spots cover a tenth of your skin (one arm’s worth) or more, upset you or hinder daily tasks
- your skin blisters, peels, weeps, is raw or looks infected
- itching is sudden, severe or constant, or stops you sleeping, washing or dressing
- dry, itchy skin covers over a third of your body, or makes it hard to wash or dress
- skin treated with radiotherapy is clearly red, much darker, swollen or moist, or bleeds when rubbed
- ${TEMPERATURE_CALL_CRITERION}

## Tell your team if

- dryness or itching does not ease with moisturiser

## What helps

- Take short, warm showers with a gentle soap. Pat your skin dry.
- Use an unscented moisturiser every day.
- Cover up and use sunscreen outdoors.
- On a radiotherapy area, use only what that team recommends.

## What to avoid

- Do not use products with perfume or alcohol.
- Do not use acne products from a shop on a treatment rash.
- Do not put hot or cold packs on a treated area.
- Do not use sunbeds.
`,
};

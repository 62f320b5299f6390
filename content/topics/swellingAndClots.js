import { TEMPERATURE_CALL_CRITERION } from '@/content/topics/callCriteria';

export const swellingAndClots = {
	id: 'swelling-and-clots',
	title: 'Swelling and clots',
	summary: 'Spotting a blood clot early',
	symptomCodes: ['limb_oedema'],
	keywords: [
		'oedema',
		'edema',
		'lymphoedema',
		'DVT',
		'thrombosis',
		'calf',
		'ankles',
		'fluid',
		'embolism',
	],
	sources: [
		'US National Cancer Institute',
		'Macmillan Cancer Support',
		'Gloucestershire Hospitals NHS Foundation Trust',
	],
	body: `Swelling is often a build-up of fluid. But cancer and its treatment also make blood clots more likely, and a clot needs treatment quickly.

## Call the emergency number if

- you have chest pain or trouble breathing
- you cough up blood

## Call your team now if

- only one arm or leg is swollen, or the swelling came on suddenly
- an arm or leg is painful, hot or has changed colour
- the swelling is easy to see, or hinders daily tasks
- your arm or neck swells on the side of your line
- you gain weight fast, pass little urine or have an irregular heartbeat
- ${TEMPERATURE_CALL_CRITERION}

## Tell your team if

- you have slight swelling on both sides

## What helps

- Put your feet up when you sit.
- Wear loose clothes and shoes.
- Weigh yourself regularly, at the same time of day.
- To help prevent clots, take short walks, move your legs every hour and drink enough.

## What to avoid

- Do not rub or massage a painful, swollen arm or leg.
- Do not sit still for hours.
- Cut down on salt.
`,
};

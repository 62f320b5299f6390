import { TEMPERATURE_CALL_CRITERION } from '@/content/topics/callCriteria';

export const vaginalDryness = {
	id: 'vaginal-dryness',
	title: 'Vaginal dryness',
	summary: 'Comfort and intimacy',
	symptomCodes: ['vaginal_dryness'],
	keywords: ['sex', 'intimacy', 'lubricant', 'menopause', 'vagina', 'vulva'],
	sources: [],
	body: `Hormone therapy, chemotherapy and radiotherapy to the pelvis can all cause dryness. It can be treated, and your team is used to being asked.

## Call your team now if

- the discomfort is severe, or sex is painful
- you have unexpected bleeding, sores or an unusual discharge
- it burns when you pass urine
- ${TEMPERATURE_CALL_CRITERION}

## Tell your team if

- dryness is often uncomfortable, or gets in the way of sex

## What helps

- Use a vaginal moisturiser regularly. During radiotherapy, ask that team first.
- Use a water-based lubricant for sex, and take your time.
- Wash with plain water, and wear cotton underwear.

## What to avoid

- Do not use perfumed washes, wipes or douches.
- Do not use oestrogen creams or pessaries without asking your cancer team.
- Do not use oil-based products with condoms.
`,
};

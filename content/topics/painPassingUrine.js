import { TEMPERATURE_CALL_CRITERION } from '@/content/topics/callCriteria';

export const painPassingUrine = {
	id: 'pain-passing-urine',
	title: 'Pain when passing urine',
	summary: 'Burning can mean infection',
	symptomCodes: ['urinary_pain'],
	keywords: ['cystitis', 'UTI', 'urine infection', 'bladder', 'wee', 'pee', 'stinging'],
	sources: ['US National Cancer Institute', 'UK Oncology Nursing Society'],
	body: `Burning can mean a urine infection, which can spread quickly during treatment. Some medicines and radiotherapy also irritate the bladder.

## Call the emergency number if

- the pain is unbearable, or you are confused or faint
- you pass clots or a lot of blood, or see blood and then cannot pass urine

## Call your team now if

- it burns or hurts when you pass urine
- you can pass little or no urine
- your urine is pink, red or brown
- you have pain in your side or back, or you shiver
- ${TEMPERATURE_CALL_CRITERION}

## Tell your team if

- it is uncomfortable, you go more often, or your urine is cloudy or smelly: call the same day

## What helps

- Take your temperature.
- Drink water regularly, unless your team has set a limit.
- Go when you need to, and take time to empty your bladder.

## What to avoid

- Do not treat it yourself with cystitis remedies or leftover antibiotics.
- Cut down on caffeine, alcohol and fizzy drinks.
`,
};

import { TEMPERATURE_CALL_CRITERION } from '@/content/topics/callCriteria';

export const hairLoss = {
	id: 'hair-loss',
	title: 'Hair loss',
	summary: 'Caring for hair and scalp',
	symptomCodes: ['alopecia'],
	keywords: ['alopecia', 'wig', 'bald', 'scalp cooling', 'cold cap', 'eyebrows', 'eyelashes'],
	sources: ['US National Cancer Institute'],
	body: `Not every treatment causes hair loss. It can be hard to face when it comes. After chemotherapy, hair nearly always grows back.

## Call your team now if

- losing your hair upsets you so much that you cannot cope or look after yourself
- your scalp blisters, weeps or looks infected
- ${TEMPERATURE_CALL_CRITERION}

## Tell your team if

- you would like to ask about scalp cooling or a wig, ideally before treatment starts
- hair loss is getting you down

## What helps

- Use a gentle shampoo and a soft brush.
- If you want a wig, choose it while your own hair can be matched.
- Protect your scalp from sun and cold with a hat. Use sunscreen if it is bare.
- Talk about it with someone close, or with others who have been through it.

## What to avoid

- Do not use hairdryers, straighteners or tight clips.
- Do not shave with a blade. Use an electric shaver.
`,
};

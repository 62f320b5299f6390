import { TEMPERATURE_CALL_CRITERION } from '@/content/topics/callCriteria';

export const sleep = {
	id: 'sleep',
	title: 'Sleep',
	summary: 'Settling at night',
	symptomCodes: ['insomnia'],
	keywords: ['insomnia', 'cannot sleep', 'awake', 'night', 'naps', 'rest'],
	sources: ['Memorial Sloan Kettering Cancer Center'],
	body: `Worry, pain and medicines such as steroids can all disturb sleep. Poor sleep can be treated.

## Call the emergency number if

- you are not safe, or may harm yourself

## Call your team now if

- you hardly sleep at all, or cannot cope for lack of sleep
- pain or breathlessness keeps you awake
- you have thoughts of harming yourself
- ${TEMPERATURE_CALL_CRITERION}

## Tell your team if

- poor sleep goes on, or affects your days
- you think that a medicine keeps you awake

## What helps

- Get some daylight in the morning.
- Move each day, and finish 2 to 3 hours before bed.
- Go to bed and get up at about the same times.
- If you nap, do it early and for under half an hour.
- Note how you sleep, and show your team.

## What to avoid

- Have no caffeine after lunch.
- Have no nicotine in the evening.
- Do not take sleeping tablets or herbal remedies without asking.
`,
};

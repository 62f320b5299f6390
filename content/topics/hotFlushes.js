import { TEMPERATURE_CALL_CRITERION } from '@/content/topics/callCriteria';

export const hotFlushes = {
	id: 'hot-flushes',
	title: 'Hot flushes',
	summary: 'Staying cool, day and night',
	symptomCodes: ['hot_flushes'],
	keywords: [
		'hot flashes',
		'night sweats',
		'sweating',
		'menopause',
		'hormone therapy',
		'tamoxifen',
	],
	sources: ['Macmillan Cancer Support', 'Breast Cancer Now'],
	body: `Hormone therapy and some other treatments can cause flushes and sweats, in men too. Feeling hot can also mean infection, so take your temperature.

## Call the emergency number if

- your temperature is above 40.0\u00A0°C (104.0\u00A0°F)
- you faint or become very confused

## Call your team now if

- you also shiver or have chills
- flushes are severe, or make it hard to wash or dress
- ${TEMPERATURE_CALL_CRITERION}

## Tell your team if

- you have flushes, above all if they disturb your sleep or your day: medicines can help

## What helps

- Wear light layers that you can take off.
- Keep your bedroom cool, with a fan and water close by.
- Note what sets a flush off.

## What to avoid

- Cut down on tea, coffee, alcohol and spicy food.
- Keep out of hot rooms and hot baths.
- Do not stop hormone therapy or start a herbal remedy without talking to your team.
`,
};

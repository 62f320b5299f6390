import { TEMPERATURE_CALL_CRITERION } from '@/content/topics/callCriteria';

export const dripAndLineCare = {
	id: 'drip-and-line-care',
	title: 'Drips, lines and injections',
	summary: 'Looking after the site',
	symptomCodes: ['injection_site_reaction'],
	keywords: [
		'PICC',
		'port',
		'Hickman',
		'central line',
		'cannula',
		'catheter',
		'pump',
		'leak',
		'extravasation',
		'dressing',
	],
	sources: [
		'American Cancer Society',
		'UK Oncology Nursing Society',
		'US National Cancer Institute',
		'US Centers for Disease Control and Prevention',
	],
	body: `A sore site can mean an infection, a clot, or medicine leaking under the skin. If it hurts while a drip is running, tell the nurse at once.

## Call the emergency number if

- you are faint or breathless, or have chest pain
- redness or skin damage is spreading fast

## Call your team now if

- the site is tender, warm, red, itchy, painful or swollen
- it leaks, blisters, breaks open, turns black or has pus
- your arm or neck swells on the side of your line
- your line has moved, split or come out
- you shiver or have chills, above all after your line is used
- ${TEMPERATURE_CALL_CRITERION}

## Tell your team if

- the dressing is loose, wet or dirty: call the same day

## What helps

- Look at the site every day.
- Wash your hands before you touch the line.
- Keep the dressing clean and dry.

## What to avoid

- Do not rub a sore site, or put cream, heat or ice on it before asking.
- Do not pull on the line, push it back in or use scissors near it.
- Do not let the site go under water.
`,
};

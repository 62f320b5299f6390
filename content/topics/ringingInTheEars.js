import { TEMPERATURE_CALL_CRITERION } from '@/content/topics/callCriteria';

export const ringingInTheEars = {
	id: 'ringing-in-the-ears',
	title: 'Ringing in the ears',
	summary: 'Protecting your hearing',
	symptomCodes: ['tinnitus'],
	keywords: ['tinnitus', 'hearing', 'hearing loss', 'buzzing', 'deaf', 'cisplatin'],
	sources: ['US National Cancer Institute'],
	body: `Some medicines, such as cisplatin, can affect hearing. Ringing may be the first sign, so your team needs to know before your next treatment.

## Call your team now if

- your hearing suddenly gets worse, in one ear or both
- the noise is unbearable, or you struggle to look after yourself
- the noise beats with your pulse, or the room spins
- ${TEMPERATURE_CALL_CRITERION}

## Tell your team if

- the ringing is new or getting louder: call the same day
- it disturbs your sleep, or conversations are harder to follow

## What helps

- Play soft background sound, such as a fan or quiet music.
- Try a relaxation exercise at bedtime.
- Ask about a hearing test.

## What to avoid

- Keep away from loud noise, or wear ear protection.
- Do not put cotton buds in your ears.
`,
};

import { TEMPERATURE_CALL_CRITERION } from '@/content/topics/callCriteria';

export const constipation = {
	id: 'constipation',
	title: 'Constipation',
	summary: 'Keeping your bowels moving',
	symptomCodes: ['constipation'],
	keywords: ['constipated', 'laxative', 'hard stools', 'fibre', 'fiber', 'bowels', 'poo'],
	sources: ['US National Cancer Institute', 'UK Oncology Nursing Society'],
	body: `Strong painkillers, some anti-sickness medicines and moving less can all slow the bowel. It is easier to put right early.

## Call the emergency number if

- you cannot pass stools or wind and are in severe pain
- you collapse

## Call your team now if

- your bowel movement is 3 or more days later than usual
- you also vomit, or your tummy is swollen and painful
- your stool is stuck, or you are too uncomfortable to look after yourself
- you also have back pain, weak legs or trouble passing urine
- ${TEMPERATURE_CALL_CRITERION}

## Tell your team if

- you have had no bowel movement for 2 days: call the same day
- you take strong painkillers and have no laxative

## What helps

- Aim for about 8 cups of fluid a day, unless your team has set a limit.
- Try a warm drink in the morning.
- Take a walk each day if you can.
- Ask whether more fibre is right for you. It does not suit every cancer.

## What to avoid

- Do not start a laxative without asking your team.
- Do not use enemas or suppositories unless your team says so, above all when your blood counts are low.
`,
};

import { TEMPERATURE_CALL_CRITERION } from '@/content/topics/callCriteria';

export const appetiteAndTaste = {
	id: 'appetite-and-taste',
	title: 'Appetite and taste',
	summary: 'Making small meals count',
	symptomCodes: ['appetite_loss', 'taste_change'],
	keywords: [
		'eating',
		'food',
		'diet',
		'nutrition',
		'weight loss',
		'metallic taste',
		'dietitian',
		'not hungry',
	],
	sources: ['US National Cancer Institute', 'UK Oncology Nursing Society'],
	body: `Treatment can take away hunger and change how food tastes. Small, rich snacks are often easier than meals.

## Call the emergency number if

- you eat and drink almost nothing and are too weak to stand

## Call your team now if

- you cannot eat or drink enough
- you are clearly losing weight
- you pass very little urine or feel faint
- ${TEMPERATURE_CALL_CRITERION}

## Tell your team if

- you eat less than usual for more than a few days
- you would like to see a dietitian

## What helps

- Eat something small every couple of hours.
- Choose food rich in energy and protein, such as cheese, eggs and milkshakes.
- Add flavour with herbs and marinades, or try food cool.
- If food tastes of metal, use wooden or plastic cutlery.
- Clean your mouth before you eat.

## What to avoid

- Keep away from cooking smells. Let someone else cook.
- Leave out sour food if your mouth is sore.
- Have no grapefruit or its juice unless your team agrees. It affects many cancer tablets.
`,
};

export const ABOUT_SECTIONS = [
	{
		title: 'What Linden is',
		paragraphs: [
			'Linden is a diary for the time of your cancer treatment. It helps you notice changes, and show them to your team.',
			'It does not replace your care team. It cannot diagnose, and nobody is watching your entries. If you feel unwell, call, whatever Linden shows.',
		],
	},
	{
		title: 'Warnings and advice',
		paragraphs: [
			'The warning thresholds, grade descriptions and advice were written by an AI model from public guidance and general knowledge. They have had no clinical review. What your own team tells you comes first.',
			'Grades are patient-reported. A doctor or nurse may grade the same complaint differently.',
		],
	},
	{
		title: 'Your privacy',
		paragraphs: [
			'Your diary is stored encrypted on this phone. A phone backup cannot bring it back, so make an export from time to time.',
			'Entries leave this phone only when you tap Sync now, or share a report or an export yourself. There is no advertising and no tracking. Searches stay on your phone.',
		],
	},
	{
		title: 'Sources and credits',
		paragraphs: [
			'Grades follow the Common Terminology Criteria for Adverse Events (CTCAE), version 5.0, of the US National Cancer Institute.',
			'Thresholds and advice draw on the UK Oncology Nursing Society, the US National Cancer Institute, the US Centers for Disease Control and Prevention, the American Cancer Society, Macmillan Cancer Support and NHS trusts. Each topic names its own sources. None of them endorses Linden.',
			'Medicine codes come from RxNorm, courtesy of the U.S. National Library of Medicine, which is not responsible for Linden and does not endorse it. The choice of names is model-written: go by the label on your medicine.',
			'Icons by Lucide (ISC licence). The typefaces are Figtree and Fraunces (SIL Open Font License).',
		],
	},
];

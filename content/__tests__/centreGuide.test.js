import { readFileSync } from 'node:fs';

import symptoms from '@/content/symptoms.json';

test('the centre guide lists every symptom with its term and the grades beyond its range', () => {
	const table = readFileSync('docs/centre-guide.md', 'utf8').split('## Symptom codes')[1];
	const rows = table.match(/^\|.*\|$/gm).slice(2);

	const cells = rows.map((row) => row.split(/\s*\|\s*/).slice(1, -1));

	expect(cells).toEqual(
		symptoms.map(({ code, name, ctcaeTerm, ctcaeMaxGrade }) => [
			`\`${code}\``,
			name,
			ctcaeTerm,
			[1, 2, 3, 4].filter((grade) => grade > ctcaeMaxGrade).join(', ') || 'None',
		]),
	);
});

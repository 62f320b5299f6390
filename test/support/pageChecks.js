const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Returns one line for each element that breaks a WCAG 2.2 A or AA rule. */
export async function findWcagViolations(page) {
	if (!(await page.evaluate('Boolean(window.axe)'))) {
		await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
	}
	const { violations } = await page.evaluate(
		(tags) => window.axe.run({ runOnly: tags, resultTypes: ['violations'] }),
		WCAG_TAGS,
	);
	return violations.flatMap(({ id, nodes }) =>
		nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`),
	);
}

/** Returns the controls under 48 points either way, or under 44 for a calendar day. */
export function findSmallTargets(page) {
	return page.evaluate(() => {
		const selector =
			'button, input, textarea, [role=link], [role=radio], [role=switch], [role=tab], [role=slider]';
		const calendarDayPattern = /^\w+day \d+ \w+/;
		return [...document.querySelectorAll(selector)]
			.filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
			.map((element) => ({ label: element.ariaLabel, box: element.getBoundingClientRect() }))
			.filter(
				({ label, box }) =>
					Math.min(box.width, box.height) < (calendarDayPattern.test(label) ? 44 : 48) - 0.5,
			)
			.map(({ label, box }) => `${label}: ${Math.round(box.width)} × ${Math.round(box.height)}`);
	});
}

/** Returns the texts that are cut off sideways, except within a sideways scroller or by an ellipsis. */
export function findClippedTexts(page) {
	return page.evaluate(() => {
		function isClipped(textNode) {
			const range = document.createRange();
			range.selectNodeContents(textNode);
			const { left, right } = range.getBoundingClientRect();
			for (let element = textNode.parentElement; element; element = element.parentElement) {
				const { overflowX, textOverflow } = getComputedStyle(element);
				if (overflowX === 'auto' || textOverflow === 'ellipsis') {
					return false;
				}
				const box = element.getBoundingClientRect();
				if (overflowX !== 'visible' && (left < box.left - 1 || right > box.right + 1)) {
					return true;
				}
			}
			return false;
		}

		const clippedTexts = [];
		const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
		while (walker.nextNode()) {
			const { currentNode } = walker;
			if (currentNode.parentElement.checkVisibility() && isClipped(currentNode)) {
				clippedTexts.push(currentNode.textContent);
			}
		}
		return clippedTexts;
	});
}

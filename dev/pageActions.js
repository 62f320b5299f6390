// What a patient does, as Playwright steps. A string `name` matches the start of a control's label.

function toPattern(name) {
	return typeof name === 'string'
		? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(?![\\w-])`)
		: name;
}

/** Returns the topmost control with `role` and `name`. */
export function getControl(page, role, name) {
	return page.getByRole(role, { name: toPattern(name) }).last();
}

export function tapButton(page, name) {
	return getControl(page, 'button', name).click();
}

export function tapRadio(page, name) {
	return getControl(page, 'radio', name).click();
}

export function openTab(page, name) {
	return getControl(page, 'tab', name).click();
}

export function typeText(page, name, text) {
	return getControl(page, 'textbox', name).fill(text);
}

export function waitForText(page, text) {
	return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Opens the "When" row and sets `dateTime`, written 'yyyy-MM-ddTHH:mm'. */
export async function chooseTime(page, dateTime) {
	await tapButton(page, 'When');
	await page.getByLabel('Choose a date and time').fill(dateTime);
}

/** Turns on one of the faults of dev/browser/faults.js while the app is running. */
export function setFault(page, name, value) {
	return page.evaluate(
		([key, item]) => sessionStorage.setItem(key, item),
		[`fault.${name}`, value],
	);
}

export async function scrollToText(page, text) {
	await page
		.getByText(text)
		.filter({ visible: true })
		.first()
		.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

/** Doubles the text size. A browser ignores `maxFontSizeMultiplier`, so the headings' caps are set here. */
export function enlargeText(page) {
	return page.addStyleTag({
		content: `
			html { font-size: 200% }
			.text-3xl { font-size: 48px; line-height: 57px }
			.text-xl { font-size: 39px; line-height: 49px }`,
	});
}

import { launchApp, screen, tapButton, tapControl, typeText } from '@/test/support/app';
import { buildComplaint, createDiary } from '@/test/support/diary';

test('the topic of a recent complaint is listed before all topics', async () => {
	await launchApp(
		await createDiary({ entries: [buildComplaint({ symptomCode: 'tinnitus' })] }),
		'/info',
	);

	const topicButtons = screen.getAllByRole('button', { name: /^(Ringing in the ears|Fever and)/ });

	expect(topicButtons[0]).toHaveAccessibleName(/^Ringing in the ears/);
});

test('a search in everyday words leads to the rendered topic', async () => {
	await launchApp(await createDiary(), '/info');

	await typeText('Search advice', 'queasy');
	await tapButton(/^Nausea/);

	expect(screen.getByText('Sip drinks slowly through the day.')).toBeOnTheScreen();
});

test('Record on a topic opens the grades of its symptom', async () => {
	await launchApp(await createDiary(), '/topic/nausea');

	await tapButton('Record nausea');

	expect(screen.getByRole('radio', { name: '0, None. I have not felt sick.' })).toBeOnTheScreen();
});

test('an address opens the map', async () => {
	const contact = { label: 'Day unit', phone: '020 7946 0142', address: '1 Riverside Way' };
	const services = await createDiary({ settings: { profile: { emergencyContacts: [contact] } } });
	await launchApp(services, '/info');

	await tapControl('link', 'Show on the map: 1 Riverside Way');

	expect(services.launcher.openedUrls).toEqual([expect.stringContaining('q=1%20Riverside%20Way')]);
});

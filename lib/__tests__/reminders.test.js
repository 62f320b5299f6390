import { getReminderDates } from '../reminders';

function listIsoDates(now, skipToday = false) {
	return getReminderDates({ now: new Date(now), reminderTime: '20:00', skipToday }).map((date) =>
		date.toISOString(),
	);
}

test('the first reminder is today while its time is ahead', () => {
	expect(listIsoDates('2027-01-11T19:59:00Z')[0]).toBe('2027-01-11T20:00:00.000Z');
});

test('the first reminder is tomorrow once its time has come', () => {
	expect(listIsoDates('2027-01-11T20:00:00Z')[0]).toBe('2027-01-12T20:00:00.000Z');
});

test('skipToday starts tomorrow', () => {
	expect(listIsoDates('2027-01-11T09:00:00Z', true)[0]).toBe('2027-01-12T20:00:00.000Z');
});

test('there are 60 reminders', () => {
	expect(listIsoDates('2027-01-11T09:00:00Z')).toHaveLength(60);
});

test('edge case Daylight saving: Berlin gets one reminder at 20:00 from 27 to 29 March 2027', () => {
	setTimeZone('Europe/Berlin');

	expect(listIsoDates('2027-03-27T10:00:00Z').slice(0, 3)).toEqual([
		'2027-03-27T19:00:00.000Z',
		'2027-03-28T18:00:00.000Z',
		'2027-03-29T18:00:00.000Z',
	]);
});

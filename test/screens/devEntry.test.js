import { createDevServices } from '@/dev/createDevServices';
import { launcher } from '@/services/launcher';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler() {} }));
jest.mock('expo-sqlite', () => ({}));

test('on a phone, the dev entry hands in the device services without touching a browser global', () => {
	expect(createDevServices().launcher).toBe(launcher);
});

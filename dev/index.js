import '@expo/metro-runtime';

import { registerApp } from '@/registerApp';

import { createDevServices } from './createDevServices';
import { readSeedRequest } from './samples/readSeedRequest';
import { seedDiary } from './samples/seedDiary';

const services = createDevServices();

const seedRequest = readSeedRequest();
if (seedRequest) {
	// Not awaited: it is first in the database queue, so every query of the app runs after it.
	seedDiary(services, seedRequest);
}

registerApp(services);

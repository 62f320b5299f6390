import '@expo/metro-runtime';

import { registerApp } from '@/registerApp';

import { createDevServices } from './createDevServices';
import { readSeedRequest } from './samples/readSeedRequest';
import { seedDiary } from './samples/seedDiary';
import { seedLink } from './samples/seedLink';

const services = createDevServices();

const seedRequest = readSeedRequest();
if (seedRequest) {
	// Not awaited: they are first in the database queue, so every query of the app runs later.
	seedDiary(services, seedRequest);
	seedLink(services, seedRequest);
}

registerApp(services);

import './global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { ServicesProvider } from '@/context/ServicesProvider';

/** Mounts the app on `services`; docs/architecture.md lists their interfaces. */
export function registerApp(services) {
	preventAutoHideAsync();
	const routeContext = require.context('./app');

	registerRootComponent(function App() {
		return (
			<ServicesProvider services={services}>
				<ExpoRoot context={routeContext} />
			</ServicesProvider>
		);
	});
}

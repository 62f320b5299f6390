/** Logs in place of dialling, so that trying the Warning never calls a real emergency number. */
export const launcher = {
	openUrl: async (url) => console.info(`A phone would open ${url}`),
	openSettings: async () => console.info('A phone would open the system settings'),
};

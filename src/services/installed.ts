/** Whether all of the app's code is on the device, so that loading some costs no download. */
export const isInstalled = (): boolean => true;

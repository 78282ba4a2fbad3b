/** A phone runs the app once, so nothing else writes to its storage. Returns the way to stop listening. */
export const onChangeInOtherTab: (listener: () => void) => () => void = () => () => undefined;

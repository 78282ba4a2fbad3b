/** On a phone `Modal` itself hears the back button, and the keyboard keeps its keys to itself. */
export const useDialogKeys: (visible: boolean, onClose: () => void) => void = () => {};

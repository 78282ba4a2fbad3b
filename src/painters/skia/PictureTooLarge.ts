/** The device has no room for a picture of the size asked for. */
export class PictureTooLarge extends Error {}

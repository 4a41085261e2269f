/** The preview's port minus the API's port. */
export const PREVIEW_PORT_OFFSET = 82;

/** Holds + / = as older real keys do, so a key encoded twice or not at all is refused. */
export const DEV_SERVICE_KEY = 'bapgil+local/portal==';

/** The server that the preview uses under Playwright. */
export const API_URL = process.env.API_URL ?? 'http://localhost:8001';

const { HOST = 'localhost', PORT = '3000' } = process.env;

export const METRO_PORT = 8081;
export const PREVIEW_PORT = 8110;

export const API_URL = `http://${HOST}:${PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

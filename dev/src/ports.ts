export const API_PORT = 3000;
export const METRO_PORT = 8081;

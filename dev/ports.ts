export const DEV_API_PORT = 8000;
export const DEV_SMTP_PORT = 8025;
export const DEV_METRO_PORT = 8081;

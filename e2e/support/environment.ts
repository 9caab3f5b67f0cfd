import { tmpdir } from "node:os";
import path from "node:path";

/** The tests use this port and the next two. Runs with different values share no state. */
export const APP_PORT = Number(process.env.E2E_PORT ?? 8181);
const API_PORT = APP_PORT + 1;
const SMTP_PORT = APP_PORT + 2;
const RUN_NAME = `sonnenplatz_e2e_test_${APP_PORT}`;

export const APP_URL = `http://localhost:${APP_PORT}`;
export const API_URL = `http://localhost:${API_PORT}`;

const databaseUrl = new URL(process.env.DATABASE_URL ?? "postgresql://localhost");
databaseUrl.pathname = RUN_NAME;

export const SERVER_ENVIRONMENT = {
  API_PORT: String(API_PORT),
  SMTP_PORT: String(SMTP_PORT),
  PUBLIC_URL: API_URL,
  DATABASE_URL: databaseUrl.href,
  REDIS_KEY_PREFIX: RUN_NAME,
  DEV_DATA_DIRECTORY: path.join(tmpdir(), RUN_NAME),
};

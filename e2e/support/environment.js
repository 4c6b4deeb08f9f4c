// The tests run their own server, database and ports, so they can run beside `npm run dev`.

import os from 'node:os';
import path from 'node:path';

export const API_PORT = 8100;
export const APP_PORT = 8181;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;

const OUTPUT_DIRECTORY = path.join(os.tmpdir(), 'fairday-e2e');
export const MAIL_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'mail');

function replaceUrlPath(url, pathname) {
  return Object.assign(new URL(url), { pathname }).href;
}

export const SERVER_ENVIRONMENT = {
  DJANGO_SETTINGS_MODULE: 'dev.settings',
  DATABASE_URL: replaceUrlPath(process.env.DATABASE_URL ?? 'postgres:///', '/fairday_e2e'),
  REDIS_URL: replaceUrlPath(process.env.REDIS_URL ?? 'redis://127.0.0.1:6379', '/1'),
  EMAIL_URL: `filemail:///${MAIL_DIRECTORY}`,
  MEDIA_ROOT: path.join(OUTPUT_DIRECTORY, 'media'),
};

// Creates test data on the real server, through its command line and its API.

import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { create as createAxios } from 'axios';
import accounts from '../../dev/accounts.json';
import { API_URL, SERVER_ENVIRONMENT } from './environment';

export const PASSWORD = accounts.password;
export const RESUME_PATH = path.join(__dirname, '../fixtures/resume.pdf');

const DAY_MS = 24 * 60 * 60 * 1000;
export const FAIR_DATE = new Date(Date.now() + 7 * DAY_MS).toISOString().slice(0, 10);

/** Returns the instant of `time` ("11:40") at the fair of `createFair`, whose zone has no DST. */
export function getFairInstant(time) {
  return `${FAIR_DATE}T${time}:00-07:00`;
}

export function runPython(...pythonArguments) {
  return execFileSync('poetry', ['-C', 'server', 'run', 'python', ...pythonArguments], {
    env: { ...process.env, ...SERVER_ENVIRONMENT },
    encoding: 'utf8',
  });
}

/** Returns the counselor invite code of the school named `schoolName`. */
export function createSchool(schoolName = `School ${randomUUID().slice(0, 8)}`) {
  return runPython('manage.py', 'create_school', schoolName).trim().split('\n').pop();
}

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export function createApiClient(token) {
  return createAxios({
    baseURL: API_URL,
    headers: { Connection: 'close', Authorization: token && `Bearer ${token}` },
  });
}

/** An account is `{ token, user, client }`, where `client` is an authenticated axios instance. */
async function authenticate(endpoint, body) {
  const { data } = await createApiClient().post(endpoint, { password: PASSWORD, ...body });
  return { ...data, client: createApiClient(data.token) };
}

export function signInDemoAccount(accountKey) {
  const { email } = accounts.accounts.find(({ key }) => key === accountKey);
  return authenticate('/auth/signin', { email });
}

function signUp(body) {
  return authenticate('/auth/signup', { email: createEmail(), ...body });
}

export function createCounselor() {
  return signUp({ role: 'counselor', displayName: 'Renée Castillo', inviteCode: createSchool() });
}

export async function createRecruiter(counselor, employer, displayName = 'Dana Whitlock') {
  const { data: invite } = await counselor.client.post('/invite-codes', {
    employerId: employer.id,
  });
  return signUp({
    role: 'recruiter',
    displayName,
    title: 'University recruiter',
    inviteCode: invite.code,
  });
}

export async function createStudent(
  counselor,
  { displayName = 'Maya Okafor', hasResume = true } = {},
) {
  const student = await signUp({ role: 'student', displayName, schoolId: counselor.user.schoolId });
  if (hasResume) {
    const response = await student.client.post('/me/resume', buildUpload(RESUME_PATH));
    student.user.resume = response.data;
  }
  return student;
}

export function buildUpload(filePath) {
  const formData = new FormData();
  formData.append('file', new Blob([readFileSync(filePath)]), path.basename(filePath));
  return formData;
}

export async function createFair(counselor, overrides) {
  const response = await counselor.client.post('/fairs', {
    name: `Career Fair ${randomUUID().slice(0, 8)}`,
    venue: 'Field House',
    startsAt: getFairInstant('10:00'),
    endsAt: getFairInstant('16:00'),
    timezone: 'America/Phoenix',
    bookingEnabled: true,
    ...overrides,
  });
  return response.data;
}

export async function createEmployer(counselor, fair, fields) {
  const response = await counselor.client.post(`/fairs/${fair.id}/employers`, fields);
  return response.data;
}

export async function createSlots(recruiter, fair, overrides) {
  const response = await recruiter.client.post(`/fairs/${fair.id}/slots`, {
    startsAt: getFairInstant('11:00'),
    minutes: 15,
    slotCount: 1,
    capacity: 1,
    ...overrides,
  });
  return response.data;
}

export async function findFair(name) {
  const { data: fairs } = await createApiClient().get('/fairs');
  return fairs.find((fair) => fair.name === name);
}

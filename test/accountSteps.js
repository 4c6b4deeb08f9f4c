// Steps that several account tests share. Each one names the screen that it starts on.

import { createFakeApi } from './api.fake';
import { enterText, pressButton, pressControl } from './interactions';
import { PASSWORD } from './records';

/** Returns a fake API with one fair, where Halcyon Robotics has a slot at 11:00. */
export function createAccountScenario() {
  const api = createFakeApi();
  const { database } = api;
  const fair = database.addFair();
  const employer = database.addEmployer(fair);
  const recruiter = database.addRecruiter(employer);
  const slot = database.addSlot(fair, recruiter);
  const student = database.addStudent({ email: 'maya@alder.example' });
  const employerLink = `fairs/${fair.id}/employers/${employer.id}`;
  return { api, database, fair, employer, recruiter, slot, student, employerLink };
}

/** Makes the next file that the user picks on `device` a PDF. */
export function preparePickedFile(device, { name = 'resume-2027.pdf', size = 90_000 } = {}) {
  const formPart = { uri: 'file:///picked.pdf', name, type: 'application/pdf' };
  device.files.pickFile.mockResolvedValueOnce({ name, size, formPart });
}

/** Starts on Sign in. */
export async function submitSignIn({ email }, password = PASSWORD) {
  await enterText('Email', email);
  await enterText('Password', password);
  await pressButton('Sign in');
}

/** Starts on Sign up. */
export async function enterIdentity({ email = 'theo@alder.example', password = PASSWORD } = {}) {
  await enterText('Full name', 'Theo Marsh');
  await enterText('Email', email);
  await enterText('Password', password);
}

/** Starts on Sign up. */
export async function submitStudentSignUp(identity) {
  await enterIdentity(identity);
  await pressButton('School: Choose your school');
  await pressControl('radio', 'Alder State University');
  await pressButton('Create account');
}

/** Starts on a screen directly above the home screen. */
export async function goBackToProfile() {
  await pressButton('Back');
  await pressButton('Profile');
}

import { emailAddress, type User } from '@luggage/core';
import { setRole } from '../users/users';
import { parse } from './typed-options';
import { withServices } from './with-services';

async function changeRole(typedEmail: string, role: User['role']): Promise<string> {
  const email = parse(emailAddress, typedEmail);
  await withServices((services) => setRole(services, email, role));
  return email;
}

export async function grant(email: string): Promise<void> {
  console.log(`${await changeRole(email, 'staff')} is now staff. Orders Admin is on their Account tab.`);
}

export async function revoke(email: string): Promise<void> {
  console.log(`${await changeRole(email, 'traveller')} is no longer staff.`);
}

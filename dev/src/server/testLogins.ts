const PASSWORD = 'thrum-development';

/** Accounts of the seeded clinic in the thrum_dev database. */
export const TEST_LOGINS = {
  vet: { email: 'vet@thrum.test', password: PASSWORD },
  staff: { email: 'staff@thrum.test', password: PASSWORD },
};

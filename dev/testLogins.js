/** The accounts that `npm run dev` creates. They sign in with a mailed code, like any other. */
const TEST_LOGINS = {
  clinician: {email: 'clinician@example.com', displayName: 'Test Clinician'},
  editor: {email: 'editor@example.com', displayName: 'Test Editor'},
};

module.exports = {TEST_LOGINS};

export const TEST_PASSWORD = "laurel-dev-password";

function createLogin(id, displayName, role, orgIds) {
  return { id, email: `${id}@example.com`, password: TEST_PASSWORD, displayName, role, orgIds };
}

/** The seeded users, by id. They exist only in the emulators. */
export const TEST_LOGINS = {
  dana: createLogin("dana", "Dana Whitlock", "director", ["alder-creek", "riviere"]),
  luis: createLogin("luis", "Luis Ortega", "staff", ["alder-creek"]),
  priya: createLogin("priya", "Priya Raman", "staff", ["alder-creek"]),
  owen: createLogin("owen", "Owen Fairbanks", "director", ["alder-creek"]),
  grace: createLogin("grace", "Grace Lindqvist", "admin", ["alder-creek"]),
  theo: createLogin("theo", "Theo Nakamura", "director", ["alder-creek"]),
  marc: createLogin("marc", "Marc Tremblay", "director", ["riviere"]),
  elise: createLogin("elise", "Élise Gagnon", "staff", ["riviere"]),
  nora: createLogin("nora", "Nora Ashby", "director", ["willow-bend"]),
};

export const TWO_FACTOR_LOGIN = TEST_LOGINS.theo;

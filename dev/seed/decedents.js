// Fictional people. `days` is how long ago the case was opened, which is also the day of death
// unless it is a draft or pre-need. A case without `status` is active, or a draft without `dod`.

const toDecedent = ([firstName, lastName, sex, dob, days, caseType, placeOfDeath, status]) => ({
  firstName,
  lastName,
  sex,
  dob,
  days,
  caseType,
  placeOfDeath,
  status,
});

export const US_DECEDENTS = [
  ["Ruth", "Takahashi", "Female", null, 0, "cremation", "Home"],
  ["Samuel", "Adeyemi", "Male", "1958-07-19", 1, "burial", "Mercy General Hospital"],
  ["Margaret", "O’Neill", "Female", "1941-03-12", 2, "cremation", "Mercy Hospice"],
  ["Eleanor", "Kowalski", "Female", "1936-11-02", 3, "burial", "Fernwood Care Center"],
  ["Henri", "Bélanger", "Male", "1954-06-02", 4, "burial", "Home", "pending"],
  ["Walter", "Greene", "Male", "1946-01-27", 5, "burial", "Veterans Medical Center"],
  ["María Guadalupe", "de la Cruz-Ng", "Female", "1949-12-12", 5, "burial", "Home"],
  ["Arthur", "Lindqvist", "Male", "1931-04-08", 6, "cremation", "Fernwood Care Center"],
  ["Doris", "Greene", "Female", "1939-09-30", 7, "cremation", "Mercy Hospice"],
  ["Wei", "李", "Male", "1944-02-15", 8, "cremation", "Mercy General Hospital"],
  ["Joanne", "Pruitt", "Female", "1962-05-23", 9, "cremation", "Home", "pending"],
  ["Thomas", "Reyes", "Male", "1971-10-05", 11, "burial", "Highway 26", "pending"],
  ["Beatrice", "Okafor", "Female", "1934-08-17", 12, "burial", "Home"],
  ["Leonard", "Schwartz", "Male", "1940-03-03", 14, "cremation", "Mercy Hospice"],
  ["Vivian", "Castellano", "Female", "1943-06-21", 20, "pre-need", null],
  ["Harold", "Nakamura", "Male", "1938-12-01", 45, "pre-need", null],
  ["Frances", "Whitaker", "Female", "1929-02-11", 17, "burial", "Home", "closed"],
  ["Raymond", "Dubois", "Male", "1951-09-14", 19, "cremation", "Mercy Hospice", "closed"],
  ["Agnes", "Petrov", "Female", "1933-07-07", 22, "burial", "Fernwood Care Center", "closed"],
  ["Curtis", "Bell", "Male", "1966-04-29", 24, "cremation", "Home", "closed"],
  ["Lan", "Nguyễn", "Female", "1947-01-19", 27, "cremation", "Mercy General Hospital", "closed"],
  ["Edward", "McAllister", "Male", "1935-05-05", 30, "burial", "Home", "closed"],
  ["Shirley", "Haugen", "Female", "1937-10-24", 33, "cremation", "Mercy Hospice", "closed"],
  ["Ramón", "Ibáñez", "Male", "1955-08-09", 36, "burial", "Mercy General Hospital", "closed"],
  ["Gladys", "Thornton", "Female", "1926-12-18", 39, "burial", "Fernwood Care Center", "closed"],
  ["Dennis", "Fitzgerald", "Male", "1949-03-17", 42, "cremation", "Home", "closed"],
  ["Anjali", "Mehta", "Female", "1952-11-11", 47, "cremation", "Mercy Hospice", "closed"],
  ["Clarence", "Washington", "Male", "1942-06-30", 51, "burial", "Home", "closed"],
  ["Irene", "Sorensen", "Female", "1930-09-03", 55, "cremation", "Fernwood Care Center", "closed"],
  ["Gerald", "Novak", "Male", "1945-02-26", 60, "burial", "Veterans Medical Center", "closed"],
  ["Lucille", "Barnes", "Female", "1932-04-14", 64, "burial", "Home", "closed"],
  ["Yusuf", "Rahman", "Male", "1957-12-22", 69, "burial", "Mercy General Hospital", "closed"],
  ["Patricia", "Coleman", "Female", "1948-07-01", 73, "cremation", "Mercy Hospice", "closed"],
  ["Stanley", "Wójcik", "Male", "1936-01-09", 78, "burial", "Home", "closed"],
  ["Norma", "Ellison", "Female", "1934-10-16", 84, "cremation", "Fernwood Care Center", "closed"],
  ["Russell", "Tate", "Male", "1960-05-12", 90, "cremation", "Home", "closed"],
  ["Evelyn", "Kim", "Female", "1940-08-28", 97, "burial", "Mercy Hospice", "closed"],
  ["Howard", "Abrams", "Male", "1928-03-21", 104, "burial", "Home", "closed"],
  ["Josephine", "Marchetti", "Female", "1931-11-27", 112, "burial", "Mercy Hospice", "closed"],
  ["Carl", "Jensen", "Male", "1943-09-08", 120, "cremation", "Home", "closed"],
].map(toDecedent);

export const CANADIAN_DECEDENTS = [
  ["Thérèse", "Gagnon", "Female", "1938-04-03", 1, "cremation", "Maison Saint-Raphaël"],
  ["Gordon", "MacLeod", "Male", "1947-08-25", 3, "burial", "Home"],
  ["Jean-Guy", "Côté", "Male", "1952-02-14", 6, "cremation", "Hôpital du Parc", "pending"],
  ["Harpreet", "Gill", "Female", "1944-10-10", 25, "cremation", "Home", "closed"],
].map(toDecedent);

/** Further values by case id and record. */
export const CASE_DETAILS = {
  "margaret-oneill": {
    vitals: {
      middleName: "Anne",
      govIdNumber: "536904399",
      timeOfDeath: "02:40",
      placeOfDeathType: "Hospice facility",
      countyOfDeath: "Multnomah",
      deathAddress: {
        street: "400 Mercy Way",
        city: "Portland",
        region: "OR",
        postalCode: "97205",
      },
    },
    demographics: {
      race: "White",
      hispanicOrigin: "No",
      education: "Bachelor's",
      occupation: "School teacher",
      armedForces: "No",
      maritalStatus: "Widowed",
      motherName: "Nora Doyle",
      residenceAddress: {
        street: "18 Elm St",
        city: "Portland",
        region: "OR",
        postalCode: "97212",
      },
      residenceCounty: "Multnomah",
      insideCityLimits: "Yes",
      informantName: "Claire O’Neill",
      informantRelationship: "Daughter",
      dispositionPlace: "Alder Creek Crematory, Portland",
    },
    intake: { pacemaker: "yes", releaseStatus: "physician" },
  },
  "ruth-takahashi": {
    intake: {
      callerName: "Ken Takahashi",
      callerPhone: "(503) 555-0172",
      callerRelationship: "Son",
      removalAddress: { street: "72 Larch Ave", city: "Portland", region: "OR" },
      accessNotes: "Second floor, narrow stairs. Ken will be there.",
      releaseStatus: "physician",
    },
  },
  "samuel-adeyemi": {
    intake: {
      pacemaker: "no",
      embalmingPermission: "refused",
      embalmingDecidedBy: "Grace Adeyemi",
    },
  },
  "walter-greene": { demographics: { armedForces: "Yes", occupation: "Machinist" } },
  "arthur-lindqvist": { intake: { pacemaker: "no", infectionPrecautions: "C. difficile" } },
  "therese-gagnon": { vitals: { idType: "Health card", idNumber: "GAGT38540312" } },
};

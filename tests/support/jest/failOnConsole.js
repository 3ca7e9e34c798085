import { format } from "node:util";

const messages = [];

// Recorded, not thrown: React and the libraries catch an error thrown inside their own logging.
for (const level of ["error", "warn"]) {
  console[level] = (...args) => {
    messages.push(new Error(`Unexpected console.${level}: ${format(...args)}`));
  };
}

afterEach(() => {
  const [firstMessage] = messages.splice(0);
  if (firstMessage) throw firstMessage;
});

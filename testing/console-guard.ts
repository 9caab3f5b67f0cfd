import { format } from "node:util";

const messages: string[] = [];

// The messages are collected, because React catches an error that is thrown while it logs.
console.error = console.warn = (...parts) => void messages.push(format(...parts));

afterEach(() => {
  const output = messages.splice(0).join("\n\n");
  if (output)
    throw new Error(`This test, or the cleanup of the previous one, logged:\n\n${output}`);
});

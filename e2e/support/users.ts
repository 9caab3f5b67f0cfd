import { randomUUID } from "node:crypto";

import { register, login, type AuthResponse, type RegisterRequest } from "@/api/generated";
import { createClient, type Client } from "@/api/generated/client";

import { API_URL } from "./environment";
import demoAccounts from "../../dev/accounts.json";

export interface TestUser extends AuthResponse {
  password: string;
  /** Calls the API as this user: `createListing({ client: seller.client, body })`. */
  client: Client;
}

const anonymousClient = createClient({ baseURL: API_URL, throwOnError: true });

function createTestUser(response: AuthResponse, password: string): TestUser {
  const client = createClient({ baseURL: API_URL, throwOnError: true, auth: response.accessToken });
  return { ...response, password, client };
}

export function createUniqueEmail() {
  return `${randomUUID()}@example.com`;
}

/** Appends a random word, so that parallel tests can search for their own rows. */
export function createUniqueName(prefix: string) {
  return `${prefix} ${randomUUID().slice(0, 8)}`;
}

export async function registerUser(overrides: Partial<RegisterRequest> = {}) {
  const body: RegisterRequest = {
    email: createUniqueEmail(),
    password: "terrarium-2027",
    displayName: createUniqueName("Halter"),
    postcode: "50667",
    consentAccepted: true,
    ...overrides,
  };
  const { data } = await register({ client: anonymousClient, body });
  return createTestUser(data, body.password);
}

export async function signInDemoUser(key: keyof typeof demoAccounts) {
  const { email, password } = demoAccounts[key];
  const { data } = await login({ client: anonymousClient, body: { email, password } });
  return createTestUser(data, password);
}

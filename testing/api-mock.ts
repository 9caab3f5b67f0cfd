import AxiosMockAdapter from "axios-mock-adapter";

import { configureApiClient } from "@/api/client";
import { client } from "@/api/generated/client.gen";
import { queryClient } from "@/api/query-client";
import { connection$ } from "@/state/connection";

/** Answers the app's requests: `apiMock.onGet("/account").reply(200, account)`. Others get a 404. */
export const apiMock = new AxiosMockAdapter(client.instance);

// This copies the instance's adapter, so it must follow the creation of the mock.
configureApiClient("");

beforeEach(() => {
  apiMock.reset();
  queryClient.clear();
  connection$.isServerReachable.set(true);
});

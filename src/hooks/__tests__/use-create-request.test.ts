import { renderHook } from "@testing-library/react-native";

import { useCreateRequest } from "@/hooks/use-create-request";

const STORED_ROW = { id: "row-1", name: "Nala" };

/** Sends "Nala" without getting a response. Every later create replays `STORED_ROW`. */
async function renderAfterLostResponse(update?: jest.Mock) {
  const { result } = renderHook(useCreateRequest);
  const create = jest.fn().mockResolvedValue({ data: STORED_ROW });
  const sendName = (name: string) =>
    result.current.sendCreate({ content: { name }, create, update });
  const countClientIds = () => new Set(create.mock.calls.map(([body]) => body.clientId)).size;

  create.mockRejectedValueOnce(new Error("Network Error"));
  await expect(sendName("Nala")).rejects.toThrow();
  return { sendName, countClientIds, resetCreate: result.current.resetCreate };
}

test("an unchanged retry sends no update", async () => {
  const update = jest.fn();
  const { sendName } = await renderAfterLostResponse(update);

  await sendName("Nala");

  expect(update).not.toHaveBeenCalled();
});

test("an edited retry repeats the clientId", async () => {
  const { sendName, countClientIds } = await renderAfterLostResponse(jest.fn());

  await sendName("Kira");

  expect(countClientIds()).toBe(1);
});

test("an edited retry returns the updated row", async () => {
  const update = jest.fn(async (row) => ({ data: { ...row, name: "Kira" } }));
  const { sendName } = await renderAfterLostResponse(update);

  expect(await sendName("Kira")).toEqual({ data: { id: "row-1", name: "Kira" } });
});

test("reverting an edit whose response was lost updates the row again", async () => {
  const update = jest.fn().mockRejectedValueOnce(new Error("Network Error"));
  const { sendName } = await renderAfterLostResponse(update);
  await expect(sendName("Kira")).rejects.toThrow();

  await sendName("Nala");

  expect(update).toHaveBeenCalledTimes(2);
});

test("a create after a reset has a new clientId", async () => {
  const { sendName, countClientIds, resetCreate } = await renderAfterLostResponse(jest.fn());

  resetCreate();
  await sendName("Nala");

  expect(countClientIds()).toBe(2);
});

describe("for an immutable row", () => {
  test("an unchanged retry repeats the clientId", async () => {
    const { sendName, countClientIds } = await renderAfterLostResponse();

    await sendName("Nala");

    expect(countClientIds()).toBe(1);
  });

  test("an edited retry has a new clientId", async () => {
    const { sendName, countClientIds } = await renderAfterLostResponse();

    await sendName("Kira");

    expect(countClientIds()).toBe(2);
  });
});

import { downloadFile } from "@/api/download";
import { client } from "@/api/generated/client.gen";
import { apiMock } from "@/testing/api-mock";

test("a download requests its path from the API's address", async () => {
  client.setConfig({ baseURL: "https://sonnenplatz.example" });
  apiMock.onGet("https://sonnenplatz.example/file").reply(200, new Uint8Array([1, 2]).buffer);

  expect([...(await downloadFile("/file"))]).toEqual([1, 2]);
});

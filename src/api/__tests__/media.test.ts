import { isCancel } from "axios";

import { getErrorMessage } from "@/api/errors";
import { uploadMedia } from "@/api/media";
import { i18n } from "@/i18n";
import { apiMock } from "@/testing/api-mock";

const UPLOAD = { file: new Blob(["photo"]), purpose: "listing", clientId: "client-1" };

/** Reports each of `progressSteps` 30 s after the previous one, and replies only after progress 1. */
function mockSlowUpload(progressSteps) {
  apiMock.onPost("/media").reply(
    (config) =>
      new Promise((resolve, reject) => {
        config.signal.addEventListener("abort", () => reject(new Error("aborted")));
        progressSteps.forEach((progress, index) =>
          setTimeout(
            () => {
              config.onUploadProgress({ progress });
              if (progress === 1) resolve([201, { id: "media-1" }]);
            },
            (index + 1) * 30_000,
          ),
        );
      }),
  );
}

beforeEach(() => jest.useFakeTimers());

it("sends the upload as multipart form data", async () => {
  apiMock.onPost("/media").reply(201, { id: "media-1" });

  await uploadMedia(UPLOAD);

  const { data, headers } = apiMock.history.post[0];
  expect(headers["Content-Type"]).toBe("multipart/form-data");
  expect([data.get("purpose"), data.get("clientId"), data.get("file").size]).toEqual([
    "listing",
    "client-1",
    5,
  ]);
});

it("lets a slow upload finish while it makes progress", async () => {
  mockSlowUpload([0.25, 0.5, 0.75, 1]);

  const upload = uploadMedia(UPLOAD);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(await upload).toEqual({ id: "media-1" });
});

it("fails with a timeout when the progress stops", async () => {
  mockSlowUpload([0.25]);

  const message = uploadMedia(UPLOAD).catch(getErrorMessage);
  await jest.advanceTimersByTimeAsync(75_000);

  expect(await message).toBe(i18n.t("errors.timeout"));
});

it("is cancelled by its signal", async () => {
  mockSlowUpload([0.25]);
  const controller = new AbortController();
  const isCancelled = uploadMedia({ ...UPLOAD, signal: controller.signal }).catch(isCancel);
  await jest.advanceTimersByTimeAsync(1000);

  controller.abort();

  expect(await isCancelled).toBe(true);
});

it("sends nothing if its signal is already aborted", async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(uploadMedia({ ...UPLOAD, signal: controller.signal })).rejects.toThrow();

  expect(apiMock.history.post).toEqual([]);
});

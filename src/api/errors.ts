import { AxiosError, isAxiosError, isCancel } from "axios";

import { i18n } from "@/i18n";
import { showToast } from "@/state/toast";

import type { ErrorCode, ErrorResponse } from "./generated";

/** A socket event that the server refused or, without `response`, did not acknowledge. */
export class SocketEventError extends Error {
  constructor(
    message: string,
    readonly response?: { status: number; data: ErrorResponse },
  ) {
    super(message);
  }
}

function getErrorResponse(error: unknown): Partial<ErrorResponse> | undefined {
  if (error instanceof SocketEventError) return error.response?.data;
  return isAxiosError<Partial<ErrorResponse>>(error) ? error.response?.data : undefined;
}

function isTimeoutError(error: unknown): boolean {
  return (
    isAxiosError(error) &&
    (error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT)
  );
}

export function getErrorStatus(error: unknown): number | undefined {
  if (error instanceof SocketEventError) return error.response?.status;
  return isAxiosError(error) ? error.response?.status : undefined;
}

export function getErrorCode(error: unknown): ErrorCode | undefined {
  return getErrorResponse(error)?.code;
}

export function isRequestError(error: unknown): boolean {
  return error instanceof SocketEventError || isAxiosError(error);
}

/** Whether the request got no response, which includes a timeout. */
export function isNetworkError(error: unknown): boolean {
  if (error instanceof SocketEventError) return !error.response;
  return isAxiosError(error) && !error.response && !isCancel(error);
}

export function isNotFoundError(error: unknown): boolean {
  return getErrorStatus(error) === 404;
}

export function translateErrorCode(code: string): string {
  return i18n.t(`errors.${code}`, { defaultValue: i18n.t("errors.unexpected") });
}

/** Returns the sentence that explains `error` to the user. */
export function getErrorMessage(error: unknown): string {
  if (isTimeoutError(error)) {
    return i18n.t("errors.timeout");
  }
  if (isNetworkError(error)) {
    return i18n.t("errors.network");
  }
  return translateErrorCode(getErrorCode(error) ?? "unexpected");
}

/** Returns the translated message of each field that the server rejected. */
export function getFieldErrors(error: unknown): Record<string, string> {
  const fields = Object.entries(getErrorResponse(error)?.fields ?? {});
  return Object.fromEntries(fields.map(([name, code]) => [name, translateErrorCode(code)]));
}

export function showErrorToast(error: unknown): void {
  if (!isCancel(error)) showToast(getErrorMessage(error), "danger");
}

import { startSession } from "@/state/session";

export function startTestSession(userId = "lena"): void {
  startSession({ userId, accessToken: "access", refreshToken: "refresh" });
}

import { expect } from "@playwright/test";

import { API_URL } from "./environment";

interface ReceivedMail {
  id: string;
  subject: string;
  text: string;
  links: string[];
}

async function findMail(recipient: string, subjectPattern: RegExp) {
  const response = await fetch(`${API_URL}/dev/mails.json?to=${encodeURIComponent(recipient)}`);
  const mails: ReceivedMail[] = await response.json();
  return mails.find((mail) => subjectPattern.test(mail.subject));
}

/** Waits until the SMTP sink has received a matching mail. */
export async function waitForMail(recipient: string, subjectPattern: RegExp) {
  await expect.poll(() => findMail(recipient, subjectPattern), { timeout: 60_000 }).toBeDefined();
  return (await findMail(recipient, subjectPattern))!;
}

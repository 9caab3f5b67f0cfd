import { execFile } from "node:child_process";
import { readFile } from "node:fs/promises";
import { promisify } from "node:util";

import { test, type Page } from "@playwright/test";

/** Leads from a user's first proof form to the issued proof. */
export async function submitProofForm(page: Page) {
  await page.getByLabel("Vor- und Nachname", { exact: true }).fill("Mara Lindner");
  await page.getByLabel("Anschrift", { exact: true }).fill("Domstraße 8\n50667 Köln");
  await page.getByLabel("Dein Vor- und Nachname").fill("Katrin Vogt");
  await page.getByLabel("Deine Anschrift").fill("Am Hang 12\n53111 Bonn");
  await page.getByRole("button", { name: "Jetzt ausstellen" }).click();
  await page.getByRole("button", { name: "PDF teilen" }).waitFor();
}

/** Saves the PDF of the proof that `page` shows, and returns its page as a PNG image. */
export async function renderSharedPdf(page: Page) {
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "PDF teilen" }).click();
  const pdfPath = await (await download).path();
  const imagePath = test.info().outputPath("proof.png");
  const command = ["python", "-m", "dev.pdf_reader", pdfPath, imagePath];
  await promisify(execFile)("poetry", ["-C", "server", "run", ...command]);
  return readFile(imagePath);
}

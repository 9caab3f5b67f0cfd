import { fireEvent, screen } from "@testing-library/react-native";

import { runAndSettle } from "./render-app";

/** Waits for `text`, presses it, and lets the resulting requests and navigation finish. */
export async function pressText(text: string) {
  const element = await screen.findByText(text);
  await runAndSettle(() => fireEvent.press(element));
}

/** Like `pressText`, for the button with the accessible `name`. */
export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole("button", { name });
  await runAndSettle(() => fireEvent.press(button));
}

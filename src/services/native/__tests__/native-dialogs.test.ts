import { Alert } from "react-native";

import { nativeDialogs } from "../native-dialogs";

test.each([
  ["Löschen", true],
  ["Abbrechen", false],
])("tapping %s resolves the confirmation to %s", async (label, expected) => {
  jest
    .spyOn(Alert, "alert")
    .mockImplementation((_title, _message, buttons) =>
      buttons.find((button) => button.text === label).onPress(),
    );

  const isConfirmed = await nativeDialogs.confirm({ title: "Sicher?", confirmLabel: "Löschen" });

  expect(isConfirmed).toBe(expected);
});

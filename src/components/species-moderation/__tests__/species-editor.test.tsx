import { screen } from "@testing-library/react-native";

import { createAccount } from "@/testing/factories/account";
import { renderApp } from "@/testing/render-app";

test.each([
  ["Goniurosaurus sinensis", "Wissenschaftlicher Name"],
  ["Chinesischer Höhlengecko", "Deutscher Name"],
])("the requested species %s fills the field %s", async (name, label) => {
  await renderApp(`/moderation/species/new?requestedName=${encodeURIComponent(name)}`, {
    account: createAccount({ role: "moderator" }),
  });

  expect(await screen.findByLabelText(label)).toHaveDisplayValue(name);
});

import { QueryClientProvider } from "@tanstack/react-query";
import { render } from "@testing-library/react-native";
import type { ReactElement, ReactNode } from "react";

import type { Account } from "@/api/generated";
import { queryClient } from "@/api/query-client";
import { AccountContext } from "@/hooks/use-account";
import type { Services } from "@/services/services";
import { ServicesContext } from "@/services/services-context";

import "./api-mock";
import { createTestServices } from "./create-test-services";
import { createAccount } from "./factories/account";

interface RenderOptions {
  account?: Account;
  services?: Partial<Services>;
}

/** Renders a component without a router. Use `renderApp` for a screen that navigates. */
export function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  const services = createTestServices(options.services);
  const account = options.account ?? createAccount();

  function Providers({ children }: { children: ReactNode }) {
    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <AccountContext value={account}>{children}</AccountContext>
        </QueryClientProvider>
      </ServicesContext>
    );
  }

  return { ...render(element, { wrapper: Providers }), services };
}

import { useInfiniteQuery } from "@tanstack/react-query";
import { fireEvent, screen } from "@testing-library/react-native";

import { AppText } from "@/components/ui/app-text";
import { PagedList } from "@/components/ui/paged-list";
import { renderWithProviders } from "@/testing/render";

type Page = { items: { id: string }[]; nextCursor: string | null };

const FIRST_PAGE: Page = { items: [{ id: "Nala" }], nextCursor: "2" };
const LAST_PAGE: Page = { items: [{ id: "Balu" }], nextCursor: null };

function ExampleList({ fetchPage }: { fetchPage: () => Promise<Page> }) {
  const query = useInfiniteQuery({
    queryKey: ["example"],
    queryFn: fetchPage,
    initialPageParam: "1",
    getNextPageParam: (page) => page.nextCursor,
    retry: false,
  });

  return (
    <PagedList
      query={query}
      renderItem={(item) => <AppText>{item.id}</AppText>}
      emptyState={<AppText>Keine Tiere</AppText>}
    />
  );
}

beforeEach(() => jest.useFakeTimers());

it("shows the empty state when the first page has no items", async () => {
  renderWithProviders(<ExampleList fetchPage={async () => ({ items: [], nextCursor: null })} />);

  expect(await screen.findByText("Keine Tiere")).toBeOnTheScreen();
});

it("loads the next page when the end of the list is visible", async () => {
  const fetchPage = jest.fn().mockResolvedValueOnce(FIRST_PAGE).mockResolvedValueOnce(LAST_PAGE);

  renderWithProviders(<ExampleList fetchPage={fetchPage} />);

  expect(await screen.findByText("Balu")).toBeOnTheScreen();
});

it("retries a failed next page from the footer", async () => {
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce(FIRST_PAGE)
    .mockRejectedValueOnce(new Error("Request failed"))
    .mockResolvedValueOnce(LAST_PAGE);
  renderWithProviders(<ExampleList fetchPage={fetchPage} />);

  fireEvent.press(await screen.findByRole("button", { name: "Erneut versuchen" }));

  expect(await screen.findByText("Balu")).toBeOnTheScreen();
});

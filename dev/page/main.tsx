import "./page.css";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { createRoot } from "react-dom/client";

import { Page } from "./page";

// The server is on this computer, so it answers even when the browser reports being offline.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", retry: false },
    mutations: { networkMode: "always" },
  },
});

createRoot(document.body).render(
  <QueryClientProvider client={queryClient}>
    <Page />
  </QueryClientProvider>,
);

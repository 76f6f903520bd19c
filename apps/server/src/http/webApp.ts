import { Router, static as serveStatic } from "express";
import helmet from "helmet";

/** Serves the web build. A page load of any unknown path gets `index.html`, where the app routes it. */
export const createWebAppRouter = (webDirectory: string) =>
  Router()
    .use(
      helmet.contentSecurityPolicy({
        directives: {
          // Skia is WebAssembly, and pictures that are not uploaded yet are blob and data URLs.
          scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
          imgSrc: ["'self'", "blob:", "data:"],
          connectSrc: ["'self'", "blob:", "data:", "https://*.sentry.io"],
          upgradeInsecureRequests: null,
        },
      }),
    )
    .use(serveStatic(webDirectory))
    .get("/{*path}", (request, response, next) => {
      if (request.accepts("json", "html") === "html")
        response.sendFile("index.html", { root: webDirectory });
      else next();
    });

import compression from "compression";
import { Router, static as serveStatic } from "express";
import helmet from "helmet";

// Expo puts a hash of the content in the name of every file under these paths.
const HASHED_FILE_PATHS = ["/_expo/static/*path", "/assets/*path"];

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
    .use(compression())
    .get(HASHED_FILE_PATHS, serveStatic(webDirectory, { maxAge: "1y", immutable: true }))
    .use(serveStatic(webDirectory))
    .get("/{*path}", (request, response, next) => {
      if (request.accepts("json", "html") === "html")
        response.sendFile("index.html", { root: webDirectory });
      else next();
    });

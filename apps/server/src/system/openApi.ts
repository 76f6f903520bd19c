import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from "@asteasolutions/zod-to-openapi";
import { errorResponseSchema } from "@bothways/core/contract/fields";
import type { RouteDefinition, RouteTable } from "@bothways/core/contract/route";
import { routes } from "@bothways/core/contract/routes";
import { z } from "zod";

const binarySchema = z.string().meta({ format: "binary" });

const describeRoute = (operationId: string, route: RouteDefinition): RouteConfig => {
  const { consumes = "application/json", produces = "application/json" } = route;
  const bodySchema =
    consumes === "multipart/form-data" ? z.object({ file: binarySchema }) : route.body;
  const responseSchema = route.produces ? binarySchema : route.response;
  return {
    operationId,
    method: route.method,
    path: route.path.replace(/:(\w+)/g, "{$1}"),
    summary: route.summary,
    description: `Access level: ${route.access}.`,
    security: route.access === "public" ? [] : [{ session: [] }],
    request: {
      params: route.params,
      query: route.query,
      body: bodySchema && { required: true, content: { [consumes]: { schema: bodySchema } } },
    },
    responses: {
      [route.status ?? 200]: {
        description: "Success",
        content: responseSchema && { [produces]: { schema: responseSchema } },
      },
      default: {
        description: "Error",
        content: { "application/json": { schema: errorResponseSchema } },
      },
    },
  };
};

export const buildOpenApiDocument = () => {
  const registry = new OpenAPIRegistry();
  registry.registerComponent("securitySchemes", "session", { type: "http", scheme: "bearer" });
  for (const [name, route] of Object.entries(routes satisfies RouteTable))
    registry.registerPath(describeRoute(name, route));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: "3.1.0",
    info: { title: "Bothways API", version: "1" },
  });
};

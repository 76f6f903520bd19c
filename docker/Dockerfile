# The API server. The build context is the repository root.
FROM node:20-slim AS base
WORKDIR /app

FROM base AS build
COPY . .
RUN npm ci --workspace apps/server --include-workspace-root
RUN npm run build --workspace apps/server
RUN npm ci --workspace apps/server --omit=dev

FROM base
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 MEDIA_DIR=/data/media
COPY --from=build /app/package.json ./
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/apps/server apps/server
RUN install --directory --owner=node --group=node /data/media
USER node
EXPOSE 3000
CMD ["node", "--max-old-space-size=1024", "apps/server/dist/main.js"]

# Bothways on one machine, behind a reverse proxy of your own. From the repository root:
#   docker compose --file docker/compose.yaml --env-file .env up --build --detach
name: bothways

x-server: &server
  build:
    context: ..
    dockerfile: docker/Dockerfile
  init: true
  env_file: ../.env
  environment:
    DATABASE_URL: postgres://bothways:${POSTGRES_PASSWORD:?}@postgres/bothways
    HOST: 0.0.0.0
    PORT: 3000
    MEDIA_DIR: /data/media
    # Connections to the published port arrive from the Docker network's private gateway address.
    TRUSTED_PROXIES: uniquelocal

services:
  postgres:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: bothways
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, because the image's first-run setup answers on the Unix socket and then restarts.
      test: pg_isready --host 127.0.0.1 --username bothways
      interval: 5s
      start_period: 1m

  migrate:
    <<: *server
    command: node apps/server/dist/cli.js migrate
    depends_on:
      postgres:
        condition: service_healthy

  server:
    <<: *server
    restart: unless-stopped
    # The server allows itself 25 seconds to finish requests and jobs.
    stop_grace_period: 30s
    ports:
      - 127.0.0.1:${PORT:-3000}:3000
    volumes:
      - media:/data/media
    healthcheck:
      test: node -e "fetch('http://127.0.0.1:3000/health').then(({ ok }) => process.exit(Number(!ok)))"
      interval: 15s
    depends_on:
      migrate:
        condition: service_completed_successfully

volumes:
  database:
  media:

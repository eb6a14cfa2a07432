# Two servers on PostgreSQL, for nginx.conf on the host. On one machine they can share a volume in place of a bucket.
# Put POSTGRES_PASSWORD (letters and digits), PUBLIC_URL and any other settings in deploy/.env.
name: travel-assistant

x-server: &server
  build: { context: .., dockerfile: deploy/Dockerfile }
  env_file: .env
  environment:
    DATABASE_URL: postgres://travel:${POSTGRES_PASSWORD:?}@postgres/travel
    TRUSTED_PROXIES: "1"
  volumes: [media:/data]
  depends_on:
    postgres: { condition: service_healthy }
  init: true
  restart: unless-stopped
  stop_grace_period: 30s

services:
  one:
    <<: *server
    ports: ["127.0.0.1:8080:8080"]
  two:
    <<: *server
    ports: ["127.0.0.1:8081:8080"]
  postgres:
    image: postgres:15
    environment:
      POSTGRES_USER: travel
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes: [database:/var/lib/postgresql/data]
    healthcheck:
      test: [CMD, pg_isready, -h, 127.0.0.1, -U, travel]
      interval: 5s
      retries: 20
    restart: unless-stopped

volumes:
  database:
  media:

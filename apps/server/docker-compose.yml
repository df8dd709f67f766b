# The server, its database and a TLS proxy, all set up by the .env beside this file.
name: cuepin

services:
  server:
    build:
      context: ../..
      dockerfile: apps/server/Dockerfile
    restart: unless-stopped
    env_file: .env
    environment:
      DATABASE_URL: postgres://cuepin@db/cuepin
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set it in apps/server/.env}
      HOST: 0.0.0.0
      PORT: 4000
      # The port is not published, so a caller with a private address is Caddy.
      TRUSTED_PROXIES: uniquelocal
    depends_on:
      db:
        condition: service_healthy
    # Docker's default driver never discards a line, and the server writes one for each request.
    logging:
      driver: local

  db:
    image: postgres:17
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_USER: cuepin
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=cuepin]
      interval: 5s
      start_period: 1m

  proxy:
    image: caddy:2
    restart: unless-stopped
    environment:
      PUBLIC_URL: ${PUBLIC_URL:?Set it in apps/server/.env}
    # Caddy would take a slash at the end of the address to mean that one page only.
    command: sh -c 'SITE=$${PUBLIC_URL%/} exec caddy run --config /etc/caddy/Caddyfile'
    ports: ['80:80', '443:443', '443:443/udp']
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    depends_on: [server]

volumes:
  database:
  certificates:

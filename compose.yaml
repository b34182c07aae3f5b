# Untested: `docker compose config` accepts this file, but no engine has run it.
# Put POSTGRES_PASSWORD (letters and digits) and any other settings in .env.
services:
  server:
    build: .
    restart: unless-stopped
    stop_grace_period: 15s
    env_file: .env
    environment:
      HOST: 0.0.0.0
      PORT: 3000
      DATA_DIR: /data
      DATABASE_URL: postgres://upr:${POSTGRES_PASSWORD:?set it in .env}@database/upr
    ports:
      - 127.0.0.1:3000:3000
    volumes:
      - media:/data
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: upr
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U upr
      interval: 2s
      retries: 30

volumes:
  media:
  database:

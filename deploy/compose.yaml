# Two replicas and their database, on the loopback ports that nginx.conf expects:
#   POSTGRES_PASSWORD=… docker compose -f deploy/compose.yaml up -d
name: election-tracker

x-replica: &replica
  build:
    context: ..
    dockerfile: deploy/Dockerfile
  depends_on:
    postgres:
      condition: service_healthy
  volumes:
    - ./config.json:/etc/election-tracker/config.json:ro
    - files:/data
  environment:
    DATABASE_URL: postgres://tracker:${POSTGRES_PASSWORD:?}@postgres/tracker
    ELECTION_TRACKER_CONFIG: /etc/election-tracker/config.json
  restart: always

services:
  postgres:
    image: postgres:17-bookworm
    volumes:
      - database:/var/lib/postgresql/data
    environment:
      POSTGRES_USER: tracker
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    restart: always
    healthcheck:
      test: [CMD, pg_isready, -h, 127.0.0.1, -U, tracker]
      interval: 2s
  replica-1:
    <<: *replica
    ports:
      - "127.0.0.1:8081:8080"
  replica-2:
    <<: *replica
    ports:
      - "127.0.0.1:8082:8080"

networks:
  default:
    ipam:
      config:
        # nginx on the host reaches the replicas from this network's gateway, which config.json trusts.
        - subnet: 172.29.0.0/24
          gateway: 172.29.0.1

volumes:
  database:
  files:

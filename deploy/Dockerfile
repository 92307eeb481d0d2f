# Build from the root of the project: docker build -f deploy/Dockerfile .
FROM node:24-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN mkdir /package && npm pack --pack-destination /package

FROM node:24-bookworm-slim
COPY --from=build /package /package
RUN npm install --global --ignore-scripts /package/*.tgz && rm -r /package && install -d -o node /data
USER node
ENV ELECTION_TRACKER_DATA=/data
VOLUME /data
EXPOSE 8080
HEALTHCHECK --interval=10s --timeout=3s CMD ["node", "-e", "fetch('http://127.0.0.1:8080/healthz').then((answer) => process.exit(answer.ok ? 0 : 1))"]
ENTRYPOINT ["election-tracker"]
CMD ["serve", "--host", "0.0.0.0"]

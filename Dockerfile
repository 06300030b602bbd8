FROM node:20-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack --pack-destination /tmp

FROM node:20-bookworm-slim
COPY --from=build /tmp/road-conditions-*.tgz /tmp/
RUN npm install --global /tmp/road-conditions-*.tgz && rm /tmp/*.tgz && install -d -o node -g node /data
USER node
ENV HOST=0.0.0.0 PORT=8080 DATA_DIR=/data NODE_ENV=production
VOLUME /data
EXPOSE 8080
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/v1/ready`).then((answer) => process.exit(answer.ok ? 0 : 1))"]
CMD ["road-conditions"]

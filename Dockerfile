# Untested: no Docker engine has built this file. Its steps have run by hand.
FROM node:22-bookworm AS build
WORKDIR /app
COPY . .
RUN npm ci && npm run build && npm prune --omit=dev --ignore-scripts

FROM node:22-bookworm-slim
ENV NODE_ENV=production HOST=0.0.0.0 DATA_DIR=/data
WORKDIR /app
COPY --from=build /app/package.json ./
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/dist dist
COPY --from=build /app/domain domain
COPY --from=build /app/server server
RUN ln -s /app/server/cli.js /usr/local/bin/upr && install -d -o node /data
USER node
VOLUME /data
EXPOSE 3000
CMD ["upr", "serve"]

FROM node:24-slim AS manifests
WORKDIR /app
COPY package.json package-lock.json ./
COPY packages/core/package.json packages/core/
COPY apps/server/package.json apps/server/

FROM manifests AS build
RUN npm ci --ignore-scripts --include-workspace-root -w @iou/core -w @iou/server
COPY tsconfig.base.json ./
COPY packages/core packages/core
COPY apps/server apps/server
RUN npm run build -w @iou/server

FROM manifests AS production
RUN npm ci --ignore-scripts --omit=dev -w @iou/core -w @iou/server && npm cache clean --force
COPY --from=build /app/apps/server/dist apps/server/dist
RUN install -d -o node -g node /var/lib/iou

ENV NODE_ENV=production PORT=3000 ATTACHMENT_DIRECTORY=/var/lib/iou/attachments
USER node
VOLUME /var/lib/iou
EXPOSE 3000
HEALTHCHECK --start-period=30s CMD ["node", "-e", \
  "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
# Node runs without npm, so that it receives SIGTERM and finishes its requests and jobs.
CMD ["node", "--enable-source-maps", "apps/server/dist/main.js"]

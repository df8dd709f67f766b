# Build from the repository's root: docker build -f apps/server/Dockerfile .
FROM node:24-slim
ENV NODE_ENV=production
WORKDIR /cuepin

# Dockerfile.dockerignore lists what this copies. The files keep their modes, and in some clones
# only the owner may read them.
COPY --chown=node:node . .
RUN npm ci --omit=dev --ignore-scripts -w @cuepin/server && npm cache clean --force

USER node
EXPOSE 4000
HEALTHCHECK --start-period=2m --timeout=10s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT || 4000}/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
CMD ["node", "apps/server/src/index.ts"]
